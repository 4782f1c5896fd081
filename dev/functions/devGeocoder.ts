import type { Geocoder } from "@commonkeep/functions/services/geocoder";
import { createHash } from "node:crypto";

const CENTRAL_AUSTIN = { lat: 30.2672, lng: -97.7431 };

/** At this latitude, the corners of a square with this half-width are 2.7 km from its center. */
const MAX_OFFSET_DEGREES = 0.018;

const STREET_AND_CITY = /^\d+[a-z]?\s+[^,]*\p{L}[^,]*,\s*\p{L}[^,]*/iu;

function readOffset(digest: Buffer, byteIndex: number): number {
  return (digest.readInt16BE(byteIndex) / 2 ** 15) * MAX_OFFSET_DEGREES;
}

/** Resolves "number street, city" to a stable point near central Austin, Texas, and nothing else. */
export function createDevGeocoder(): Geocoder {
  return {
    async findMatches(typedAddress) {
      const address = typedAddress.trim().replace(/\s+/g, " ");
      const streetAndCity = STREET_AND_CITY.exec(address)?.[0];
      if (!streetAndCity) return [];
      const digest = createHash("sha256")
        .update(streetAndCity.toLowerCase().replaceAll(" ", ""))
        .digest();
      return [
        {
          placeId: `dev:${digest.toString("hex", 0, 8)}`,
          address,
          lat: CENTRAL_AUSTIN.lat + readOffset(digest, 0),
          lng: CENTRAL_AUSTIN.lng + readOffset(digest, 2),
          timeZone: "America/Chicago",
        },
      ];
    },
  };
}
