import type { Amenity, ZonedAmenity } from "@commonkeep/domain/amenities/documents";
import { useMemo } from "react";
import { selectAmenity } from "../../api/amenities";
import { selectProperty } from "../../api/session";
import { useLiveDocument, type LiveResult } from "../useLiveQuery";

export type LocatedAmenity = ZonedAmenity & { propertyName: string };

/** Adds the time zone and the name of its property to `amenity`. */
export function useLocatedAmenity(
  amenity: Amenity | undefined,
): LiveResult<LocatedAmenity | undefined> {
  const property = useLiveDocument(amenity ? selectProperty(amenity.propertyId) : null);
  const data = useMemo(
    () =>
      amenity &&
      property.data && {
        ...amenity,
        timeZone: property.data.timeZone,
        propertyName: property.data.name,
      },
    [amenity, property.data],
  );
  return { ...property, data };
}

export function useAmenityById(amenityId: string): LiveResult<LocatedAmenity | undefined> {
  const amenity = useLiveDocument(selectAmenity(amenityId));
  const locatedAmenity = useLocatedAmenity(amenity.data);
  return amenity.data ? locatedAmenity : { ...amenity, data: undefined };
}
