import type { User } from "@commonkeep/domain/accounts/documents";
import { displayNameSchema } from "@commonkeep/domain/accounts/operations";
import { optionalPhoneSchema } from "@commonkeep/domain/common/schemas";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { updateContactDetails } from "../../api/accounts";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useServices } from "../../services/useServices";
import { showToast } from "../../stores/overlayStore";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { FormTextField } from "../ui/TextField";
import { DisplayNameField } from "./CredentialFields";

const formSchema = z.object({ displayName: displayNameSchema, phone: optionalPhoneSchema });

export function ContactDetailsSheet({ user, onClose }: { user: User; onClose(): void }) {
  const { t } = useTranslation("accounts");
  const { firebase } = useServices();
  const { control, handleSubmit, setFocus, formState } = useSchemaForm(formSchema, {
    displayName: user.displayName,
    phone: user.phone ?? "",
  });
  const saveDetails = handleSubmit(async (details) => {
    await updateContactDetails(firebase, user.id, details);
    showToast(t("details.saved"));
    onClose();
  });

  return (
    <Sheet
      title={t("details.title")}
      hasUnsavedEdits={formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t("details.save")} onPress={saveDetails} />}
    >
      <DisplayNameField
        control={control}
        name="displayName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("details.phone")}
        hint={t(`details.phoneHints.${user.role}`)}
        inputMode="tel"
        autoComplete="tel"
      />
    </Sheet>
  );
}
