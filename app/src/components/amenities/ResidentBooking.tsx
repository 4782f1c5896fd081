import type { Amenity } from "@commonkeep/domain/amenities/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectBookableAmenities } from "../../api/amenities";
import { useLocatedAmenity } from "../../hooks/amenities/useLocatedAmenity";
import { usePushPrompt } from "../../hooks/notifications/usePushPrompt";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { EmptyState } from "../ui/EmptyState";
import { QueryView } from "../ui/QueryView";
import { CoverCarousel } from "./CoverCarousel";
import { SlotPicker } from "./SlotPicker";

function AmenitySlots({ amenity, unitKey }: { amenity: Amenity | undefined; unitKey: string }) {
  const promptForPush = usePushPrompt();
  return (
    <QueryView query={useLocatedAmenity(amenity)} skeleton="grid" compact>
      {(locatedAmenity) => (
        <SlotPicker amenity={locatedAmenity} unitKey={unitKey} onBooked={promptForPush} />
      )}
    </QueryView>
  );
}

/** Lets the signed-in user book the amenities of the property where they live. */
export function ResidentBooking() {
  const { t } = useTranslation("amenities");
  const { orgId, membership } = useCommunity();
  const { propertyId, unitKey } = membership;
  const amenities = useLiveQuery(propertyId ? selectBookableAmenities(orgId, propertyId) : null);
  const [selectedId, setSelectedId] = useState<string>();
  const amenity = amenities.data.find(({ id }) => id === selectedId) ?? amenities.data[0];

  if (!propertyId || !unitKey) {
    return (
      <EmptyState
        icon="home-outline"
        title={t("book.noUnitTitle")}
        message={t("book.noUnitMessage")}
      />
    );
  }
  return (
    <QueryView
      query={amenities}
      skeleton="grid"
      empty={{
        icon: "calendar-outline",
        title: t("book.emptyTitle"),
        message: t("book.emptyMessage"),
      }}
    >
      {(options) => (
        <>
          <CoverCarousel
            label={t("book.amenities")}
            options={options}
            selectedId={amenity?.id}
            onSelect={setSelectedId}
            onEndReached={amenities.hasMore ? amenities.loadMore : undefined}
          />
          <AmenitySlots amenity={amenity} unitKey={unitKey} />
        </>
      )}
    </QueryView>
  );
}
