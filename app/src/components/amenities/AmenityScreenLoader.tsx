import type { ReactNode } from "react";
import { useAmenityById, type LocatedAmenity } from "../../hooks/amenities/useLocatedAmenity";
import { QueryFallbackScreen } from "../ui/QueryFallbackScreen";

interface AmenityScreenLoaderProps {
  amenityId: string;
  /** The header's title until the amenity has loaded. */
  title: string;
  /** Renders the whole screen. */
  children(amenity: LocatedAmenity): ReactNode;
}

/** Renders a screen that needs one amenity, and until then that amenity's loading or failure state. */
export function AmenityScreenLoader({ amenityId, title, children }: AmenityScreenLoaderProps) {
  const amenity = useAmenityById(amenityId);
  if (amenity.data) return children(amenity.data);
  return <QueryFallbackScreen title={title} query={amenity} skeleton="detail" />;
}
