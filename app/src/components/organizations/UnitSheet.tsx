import type { Membership } from "@commonkeep/domain/organizations/documents";
import { organizationOperations } from "@commonkeep/domain/organizations/operations";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFirstProperty } from "../../hooks/organizations/useFirstProperty";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSession } from "../../hooks/useSession";
import { showToast } from "../../stores/overlayStore";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { FormTextField } from "../ui/TextField";
import { PropertyField } from "./PropertyField";

const formSchema = organizationOperations.joinOrganization.input
  .pick({ unit: true })
  .refine(({ unit }) => unit !== null, { path: ["unit"], error: "unit_required" });

/** Lets a manager set where someone lives, or record that a manager no longer lives in the community. */
export function UnitSheet({ membership, onClose }: { membership: Membership; onClose(): void }) {
  const { t } = useTranslation("organizations");
  const { orgId, userId, role, displayName } = membership;
  const isOwn = userId === useSession().uid;
  const updateMembershipUnit = useOperation("updateMembershipUnit");
  const firstProperty = useFirstProperty();
  const [chosenPropertyId, setChosenPropertyId] = useState(membership.propertyId ?? undefined);
  const propertyId = chosenPropertyId ?? firstProperty.data?.id;
  const { control, handleSubmit, formState } = useSchemaForm(formSchema, {
    unit: membership.unit ?? "",
  });

  async function saveUnit(home: { propertyId?: string; unit?: string | null }) {
    await updateMembershipUnit({ orgId, userId, ...home });
    showToast(t(home.unit ? "people.unitSaved" : "people.unitCleared"));
    onClose();
  }

  const footer = (
    <>
      <SubmitButton
        label={t("people.saveUnit")}
        disabled={!propertyId}
        onPress={handleSubmit(({ unit }) => saveUnit({ propertyId, unit }))}
      />
      {role === "manager" && membership.unit ? (
        <SubmitButton
          variant="dangerLink"
          label={t(isOwn ? "myHome.clear" : "people.clearUnit")}
          onPress={() => saveUnit({})}
        />
      ) : null}
    </>
  );

  return (
    <Sheet
      title={isOwn ? t("myHome.title") : displayName}
      hasUnsavedEdits={formState.isDirty}
      onClose={onClose}
      footer={footer}
    >
      {firstProperty.hasSeveral ? (
        <PropertyField propertyId={propertyId} onChange={setChosenPropertyId} />
      ) : null}
      <FormTextField
        control={control}
        name="unit"
        label={t("people.unit")}
        placeholder={t("join.unitPlaceholder")}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
