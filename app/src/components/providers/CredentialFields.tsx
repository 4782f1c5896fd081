import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ProviderForm } from "../../hooks/providers/useProviderForm";
import { useToday } from "../../hooks/useToday";
import { FormDateTimeField } from "../ui/DateTimeField";
import { FormTextField } from "../ui/TextField";

export function CredentialFields({ form: { control } }: { form: ProviderForm }) {
  const { t } = useTranslation("providers");
  const expiry = useWatch({ control, name: "insuranceExpiry" });
  const today = useToday();
  const hasExpired = expiry !== "" && expiry < today;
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
      <FormDateTimeField
        control={control}
        name="insuranceExpiry"
        mode="date"
        label={t("fields.insuranceExpiry")}
        hint={t(hasExpired ? "fields.insurancePastHint" : "fields.insuranceHint")}
      />
    </>
  );
}
