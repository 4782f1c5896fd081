import type { Property, ResolvedAddress } from "@commonkeep/domain/organizations/documents";
import { organizationOperations } from "@commonkeep/domain/organizations/operations";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useMaintenanceContacts } from "../../hooks/organizations/useMaintenanceContacts";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useCommunity } from "../../hooks/useSession";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { showToast } from "../../stores/overlayStore";
import { StackHeader } from "../ui/Headers";
import { Screen } from "../ui/Screen";
import { SelectField } from "../ui/SelectField";
import { SubmitButton } from "../ui/SubmitButton";
import { FormTextField } from "../ui/TextField";
import { AddressField } from "./AddressField";

/** The whole screen that edits `property`, or adds one if it is undefined. */
export function PropertyForm({ property }: { property?: Property }) {
  const { t } = useTranslation("organizations");
  const navigation = useStackNavigation();
  const { orgId, organization } = useCommunity();
  const saveProperty = useOperation("saveProperty");
  const contactOptions = useMaintenanceContacts();
  const [newPropertyId] = useState(randomUUID);
  const [location, setLocation] = useState<ResolvedAddress | null>(null);
  const { control, handleSubmit, formState } = useSchemaForm(
    organizationOperations.saveProperty.input,
    {
      orgId,
      propertyId: property?.id ?? newPropertyId,
      name: property?.name ?? "",
      address: property?.address ?? "",
      maintenanceContactId: property?.maintenanceContactId ?? null,
    },
  );
  const { field: addressField } = useController({ control, name: "address" });
  const { field: contactField } = useController({ control, name: "maintenanceContactId" });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (input) => {
    const { propertyId } = await saveProperty(input);
    showToast(t("properties.saved"));
    allowLeaving();
    if (property) navigation.goBack();
    else navigation.replace("PropertyDetail", { propertyId });
  });

  return (
    <Screen
      header={
        <StackHeader
          title={t(property ? "properties.edit" : "properties.add")}
          subtitle={organization.name}
        />
      }
      footer={
        <SubmitButton label={t("properties.save")} disabled={!location} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t("properties.name")}
        placeholder={t("properties.namePlaceholder")}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <AddressField
        label={t("properties.address")}
        savedAddress={property}
        onChangeText={addressField.onChange}
        onResolved={setLocation}
      />
      <SelectField
        label={t("properties.contact")}
        hint={t("properties.contactHint")}
        placeholder={t("properties.contact")}
        options={contactOptions}
        value={contactField.value}
        onChange={contactField.onChange}
      />
    </Screen>
  );
}
