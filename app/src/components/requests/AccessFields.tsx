import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { RequestFormApi } from "../../hooks/requests/useRequestForm";
import { useSession } from "../../hooks/useSession";
import { ListGroup } from "../ui/ListRow";
import { FormTextField } from "../ui/TextField";
import { ToggleRow } from "../ui/Toggle";

/** Permission to enter, consent to share the phone number, and entry notes. */
export function AccessFields({ form }: { form: RequestFormApi }) {
  const { t } = useTranslation("requests");
  const { user } = useSession();
  const { control, setValue } = form;
  const [subject, location, unit, entryPermitted, phoneSharingPermitted] = useWatch({
    control,
    name: ["subject", "location", "unit", "entryPermitted", "phoneSharingPermitted"],
  });
  const isSelf = subject === "self";
  const hasPerson = subject !== "property";
  const isInUnit = location !== "common_area" && (hasPerson || unit.trim() !== "");

  function setPhoneSharing(isPermitted: boolean) {
    setValue("phoneSharingPermitted", isPermitted);
    setValue("phone", isPermitted && isSelf ? (user?.phone ?? "") : "");
  }

  return (
    <>
      {isInUnit || hasPerson ? (
        <ListGroup>
          {isInUnit ? (
            <ToggleRow
              title={t(isSelf ? "form.entry" : "form.entryForOther")}
              subtitle={t("form.entryDetail")}
              value={entryPermitted}
              onChange={(value) => setValue("entryPermitted", value)}
            />
          ) : null}
          {hasPerson ? (
            <ToggleRow
              title={t(isSelf ? "form.sharePhone" : "form.sharePhoneForOther")}
              subtitle={t("form.sharePhoneDetail")}
              value={phoneSharingPermitted}
              onChange={setPhoneSharing}
            />
          ) : null}
        </ListGroup>
      ) : null}
      {isSelf && phoneSharingPermitted ? (
        <FormTextField
          control={control}
          name="phone"
          label={t("form.phone")}
          keyboardType="phone-pad"
          autoComplete="tel"
          returnKeyType="done"
        />
      ) : null}
      <FormTextField
        control={control}
        name="entryNotes"
        label={t("form.entryNotes")}
        placeholder={t("form.entryNotesExample")}
        returnKeyType="done"
      />
    </>
  );
}
