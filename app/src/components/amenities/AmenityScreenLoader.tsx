import type { ReactNode } from "react";
import { useAmenityById, type LocatedAmenity } from "../../hooks/amenities/useLocatedAmenity";
import { QueryFallbackScreen } from "../ui/QueryFallbackScreen";
import type { SkeletonShape } from "../ui/Skeleton";

interface AmenityScreenLoaderProps {
  amenityId: string;
  /** The header's title until the amenity has loaded. */
  title: string;
  skeleton: SkeletonShape;
  /** Renders the whole screen. */
  children(amenity: LocatedAmenity): ReactNode;
}

/** Renders a screen that needs one amenity, and until then that amenity's loading or failure state. */
export function AmenityScreenLoader({
  amenityId,
  children,
  ...fallbackProps
}: AmenityScreenLoaderProps) {
  const amenity = useAmenityById(amenityId);
  if (amenity.data) return children(amenity.data);
  return <QueryFallbackScreen {...fallbackProps} query={amenity} />;
}
