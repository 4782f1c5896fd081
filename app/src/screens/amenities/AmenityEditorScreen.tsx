import type { Amenity } from "@commonkeep/domain/amenities/documents";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AffectedBookingsSheet } from "../../components/amenities/AffectedBookingsSheet";
import { AmenityCoverFields } from "../../components/amenities/AmenityCoverFields";
import { AmenityHoursFields } from "../../components/amenities/AmenityHoursFields";
import { AmenityNumberField } from "../../components/amenities/AmenityNumberField";
import { AmenityScreenLoader } from "../../components/amenities/AmenityScreenLoader";
import { PropertyField } from "../../components/organizations/PropertyField";
import { StackHeader } from "../../components/ui/Headers";
import { Row } from "../../components/ui/Layout";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { Screen } from "../../components/ui/Screen";
import { SectionHeader } from "../../components/ui/SectionHeader";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { FormTextField } from "../../components/ui/TextField";
import { useAmenityForm } from "../../hooks/amenities/useAmenityForm";
import { useFirstProperty } from "../../hooks/organizations/useFirstProperty";
import { useRouteParams } from "../../navigation/useRouteParams";

interface AmenityFormProps {
  amenity?: Amenity;
  /** Undefined if the manager must choose the property. */
  property?: { id: string; name: string };
}

function AmenityForm({ amenity, property }: AmenityFormProps) {
  const { t } = useTranslation("amenities");
  const { control, attachments, submitForm, pendingChange, dismissChange } = useAmenityForm(
    amenity,
    property?.id,
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t(amenity ? "editor.editTitle" : "editor.createTitle")}
          subtitle={property?.name}
        />
      }
      footer={
        <SubmitButton label={t(amenity ? "editor.save" : "editor.create")} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t("editor.name")}
        placeholder={t("editor.namePlaceholder")}
        returnKeyType="done"
      />
      {property ? null : (
        <Controller
          control={control}
          name="propertyId"
          render={({ field, fieldState }) => (
            <PropertyField
              propertyId={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <SectionHeader title={t("editor.cover")} />
      <AmenityCoverFields control={control} attachments={attachments} />
      <SectionHeader title={t("editor.hours")} />
      <AmenityHoursFields control={control} />
      <SectionHeader title={t("editor.rules")} />
      <Row align="flex-start">
        <AmenityNumberField fill control={control} name="capacity" />
        <AmenityNumberField fill control={control} name="maxActiveBookingsPerUnit" />
      </Row>
      <AmenityNumberField control={control} name="advanceDays" />
      <FormTextField
        control={control}
        name="houseRules"
        label={t("houseRules")}
        placeholder={t("editor.houseRulesPlaceholder")}
        hint={t("editor.houseRulesHint")}
        multiline
      />
      {pendingChange ? (
        <AffectedBookingsSheet change={pendingChange} onClose={dismissChange} />
      ) : null}
    </Screen>
  );
}

function NewAmenityForm() {
  const { t } = useTranslation("amenities");
  const firstProperty = useFirstProperty();
  if (firstProperty.data)
    return <AmenityForm property={firstProperty.hasSeveral ? undefined : firstProperty.data} />;
  return (
    <QueryFallbackScreen title={t("editor.createTitle")} query={firstProperty} skeleton="form" />
  );
}

export function AmenityEditorScreen() {
  const { t } = useTranslation("amenities");
  const amenityId = useRouteParams<"AmenityEditor">()?.amenityId;
  if (!amenityId) return <NewAmenityForm />;
  return (
    <AmenityScreenLoader amenityId={amenityId} title={t("editor.editTitle")} skeleton="form">
      {(amenity) => (
        <AmenityForm
          amenity={amenity}
          property={{ id: amenity.propertyId, name: amenity.propertyName }}
        />
      )}
    </AmenityScreenLoader>
  );
}
