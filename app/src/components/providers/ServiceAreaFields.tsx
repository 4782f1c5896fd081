import type { ResolvedAddress } from "@commonkeep/domain/organizations/documents";
import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from "@commonkeep/domain/providers/operations";
import { useMemo } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ProviderForm } from "../../hooks/providers/useProviderForm";
import { useSession } from "../../hooks/useSession";
import { formatMiles } from "../dispatch/formatters";
import { AddressField } from "../organizations/AddressField";
import { ChoiceChips } from "../ui/ChoiceChips";
import { ListGroup } from "../ui/ListRow";
import { Stepper } from "../ui/Stepper";

const PRESET_RADII_KM = [10, 25, 50, MAX_RADIUS_KM];

function getBaseLocation({
  address,
  lat,
  lng,
  timeZone = "UTC",
}: ProviderProfile): ResolvedAddress {
  return { placeId: address, address, lat, lng, timeZone };
}

interface ServiceAreaFieldsProps {
  form: ProviderForm;
  /** Called whenever the typed address starts or stops resolving to one point. */
  onLocatedChange(isLocated: boolean): void;
}

export function ServiceAreaFields({ form: { control }, onLocatedChange }: ServiceAreaFieldsProps) {
  const { t } = useTranslation("providers");
  const { providerProfile } = useSession();
  const savedAddress = useMemo(
    () => providerProfile && getBaseLocation(providerProfile),
    [providerProfile],
  );
  const { field: address } = useController({ control, name: "address" });
  const { field: radius } = useController({ control, name: "radiusKm" });

  return (
    <>
      <AddressField
        label={t("fields.address")}
        initialAddress={address.value}
        savedAddress={savedAddress}
        radiusKm={radius.value}
        onChangeText={address.onChange}
        onResolved={(location) => onLocatedChange(location !== null)}
      />
      <ListGroup>
        <Stepper
          title={t("fields.radius")}
          subtitle={t("fields.radiusInMiles", { miles: formatMiles(radius.value) })}
          value={radius.value}
          minimum={MIN_RADIUS_KM}
          maximum={MAX_RADIUS_KM}
          onChange={radius.onChange}
        />
      </ListGroup>
      <ChoiceChips
        options={PRESET_RADII_KM.map((value) => ({
          value,
          label: t("fields.radiusOption", { value }),
        }))}
        selection={radius.value}
        onSelect={radius.onChange}
      />
    </>
  );
}
