import { CURRENCIES } from "@commonkeep/domain/organizations/documents";
import { organizationOperations } from "@commonkeep/domain/organizations/operations";
import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StackHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";
import { SelectField } from "../../components/ui/SelectField";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { FormTextField } from "../../components/ui/TextField";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useCommunity } from "../../hooks/useSession";
import { showToast } from "../../stores/overlayStore";

const PHONE_FIELDS = ["officePhone", "afterHoursPhone"] as const;

export function OrganizationSettingsScreen() {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const { orgId, organization } = useCommunity();
  const updateOrganization = useOperation("updateOrganization");
  const { control, handleSubmit, formState, setFocus } = useSchemaForm(
    organizationOperations.updateOrganization.input,
    {
      orgId,
      name: organization.name,
      officePhone: organization.officePhone ?? "",
      afterHoursPhone: organization.afterHoursPhone ?? "",
      currency: CURRENCIES.find((currency) => currency === organization.currency),
    },
  );
  const { field: currencyField } = useController({ control, name: "currency" });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (settings) => {
    await updateOrganization(settings);
    showToast(t("settings.saved"));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <StackHeader title={t("settings.title")} subtitle={t(`types.${organization.type}`)} />
      }
      footer={<SubmitButton label={t("settings.save")} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("application.name")}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("officePhone")}
      />
      {PHONE_FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`settings.${name}`)}
          hint={t(`settings.${name}Hint`)}
          icon="call-outline"
          inputMode="tel"
        />
      ))}
      <SelectField
        label={t("settings.currency")}
        placeholder={t("settings.currency")}
        hint={t(organization.hasInvoices ? "settings.currencyLocked" : "settings.currencyHint")}
        disabled={organization.hasInvoices}
        options={CURRENCIES.map((value) => ({ value, label: t(`currencies.${value}`) }))}
        value={currencyField.value}
        onChange={currencyField.onChange}
      />
    </Screen>
  );
}
