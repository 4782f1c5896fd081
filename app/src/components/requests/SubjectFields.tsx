import { MAX_UNIT_LENGTH } from "@commonkeep/domain/common/units";
import type { Membership } from "@commonkeep/domain/organizations/documents";
import { SUBJECTS, type RequestSubject } from "@commonkeep/domain/requests/requestForm";
import { useEffect, useState } from "react";
import { useController, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFirstProperty } from "../../hooks/organizations/useFirstProperty";
import type { RequestFormApi } from "../../hooks/requests/useRequestForm";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { MemberPickerSheet } from "../organizations/MemberPickerSheet";
import { PropertyField } from "../organizations/PropertyField";
import { ChoiceChips } from "../ui/ChoiceChips";
import { PickerField } from "../ui/PickerField";
import { FormTextField } from "../ui/TextField";

interface SubjectFieldsProps {
  form: RequestFormApi;
  /** The membership of the form's `residentId`. */
  resident: Membership | undefined;
}

function ContactFields({ form }: { form: RequestFormApi }) {
  const { t } = useTranslation("requests");
  return (
    <>
      <FormTextField
        control={form.control}
        name="contactName"
        label={t("form.contactName")}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("contactPhone")}
      />
      <FormTextField
        control={form.control}
        name="contactPhone"
        label={t("form.contactPhone")}
        keyboardType="phone-pad"
        returnKeyType="done"
      />
    </>
  );
}

/** An organization's only property is selected without asking. */
function RequestPropertyField({ form }: { form: RequestFormApi }) {
  const { field, fieldState } = useController({ control: form.control, name: "propertyId" });
  const { value, onChange } = field;
  const firstProperty = useFirstProperty();
  const defaultId = value || firstProperty.hasSeveral ? undefined : firstProperty.data?.id;
  useEffect(() => {
    if (defaultId) onChange(defaultId);
  }, [defaultId, onChange]);

  return <PropertyField propertyId={value} onChange={onChange} error={fieldState.error?.message} />;
}

/** Where a manager says whom the request is for. */
export function SubjectFields({ form, resident }: SubjectFieldsProps) {
  const { t } = useTranslation("requests");
  const { membership } = useCommunity();
  const { control, setValue, clearErrors } = form;
  const subject = useWatch({ control, name: "subject" });
  const { errors } = useFormState({ control });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const subjects = SUBJECTS.filter((value) => value !== "self" || membership.unit !== null);

  /** One person's details and consent must not carry over to another. */
  function changeSubject(nextSubject: RequestSubject) {
    setValue("subject", nextSubject);
    for (const name of ["residentId", "contactName", "contactPhone", "phone"] as const)
      setValue(name, "");
    setValue("entryPermitted", false);
    setValue("phoneSharingPermitted", false);
    clearErrors();
  }

  function handleSubjectPress(nextSubject: RequestSubject) {
    if (nextSubject !== subject) changeSubject(nextSubject);
    setIsPickerOpen(nextSubject === "resident");
  }

  function selectResident({ userId, propertyId, unit }: Membership) {
    if (userId !== resident?.userId) changeSubject("resident");
    setValue("residentId", userId);
    setValue("propertyId", propertyId ?? "");
    setValue("unit", unit ?? "");
    setIsPickerOpen(false);
  }

  return (
    <>
      <ChoiceChips
        label={t("form.subject")}
        options={subjects.map((value) => ({ value, label: t(`form.subjects.${value}`) }))}
        selection={subject}
        onSelect={handleSubjectPress}
      />
      {subject === "resident" ? (
        <PickerField
          label={t("form.resident")}
          placeholder={t("form.chooseResident")}
          valueText={resident && joinDetails(resident.displayName, formatUnit(resident.unit))}
          hint={t("form.residentHint")}
          error={errors.residentId?.message}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : null}
      {subject === "contact" ? <ContactFields form={form} /> : null}
      {subject === "property" || subject === "contact" ? (
        <>
          <RequestPropertyField form={form} />
          <FormTextField
            control={control}
            name="unit"
            label={t("form.unit")}
            hint={t("form.unitHint")}
            maxLength={MAX_UNIT_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        </>
      ) : null}
      {isPickerOpen ? (
        <MemberPickerSheet onSelect={selectResident} onClose={() => setIsPickerOpen(false)} />
      ) : null}
    </>
  );
}
