import { DateTime } from "luxon";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ProviderForm } from "../../hooks/providers/useProviderForm";
import { DateTimeField } from "../ui/DateTimeField";
import { FormTextField } from "../ui/TextField";

export function CredentialFields({ form: { control } }: { form: ProviderForm }) {
  const { t } = useTranslation("providers");
  const { field: expiry, fieldState } = useController({ control, name: "insuranceExpiry" });
  const hasExpired = expiry.value !== "" && expiry.value < DateTime.now().toISODate();
  return (
    <>
      <FormTextField
        control={control}
        name="licenceNo"
        label={t("fields.licenseNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateTimeField
        mode="date"
        label={t("fields.insuranceExpiry")}
        hint={t(hasExpired ? "fields.insurancePastHint" : "fields.insuranceHint")}
        value={expiry.value}
        onChange={expiry.onChange}
        error={fieldState.error?.message}
      />
    </>
  );
}
