import { countInsuredDaysLeft } from "@commonkeep/domain/providers/readiness";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ProviderForm } from "../../hooks/providers/useProviderForm";
import { useNow } from "../../hooks/useNow";
import { useSession } from "../../hooks/useSession";
import { FormDateTimeField } from "../ui/DateTimeField";
import { FormTextField } from "../ui/TextField";

export function CredentialFields({ form: { control } }: { form: ProviderForm }) {
  const { t } = useTranslation("providers");
  const insuranceExpiry = useWatch({ control, name: "insuranceExpiry" });
  // The base has no time zone until the profile is first saved.
  const timeZone = useSession().providerProfile?.timeZone ?? "local";
  const now = useNow();
  const hasExpired =
    insuranceExpiry !== "" && countInsuredDaysLeft({ insuranceExpiry, timeZone }, now) < 0;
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
