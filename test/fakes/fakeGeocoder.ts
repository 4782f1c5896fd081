import type { Geocoder } from "@commonkeep/functions/services/geocoder";
import type { Firestore } from "firebase-admin/firestore";
import { createHash } from "node:crypto";

export const UNKNOWN_ADDRESS = "Behind the old mill";
export const AMBIGUOUS_ADDRESS = "100 Main Street";
export const OUTAGE_ADDRESS = "503 Outage Road, Austin";

/** Addresses in one city share a longitude. Naming a city of its own keeps a test's providers apart from others'. */
function buildPoint(address: string, city: string) {
  const cityHash = createHash("sha256").update(city.toLowerCase()).digest().readInt32BE();
  return {
    placeId: `fake:${address}`,
    address,
    lat: 30.2672,
    lng: (cityHash / 2 ** 31) * 170,
    timeZone: "America/Chicago",
  };
}

/** Returns one point for "number street, city". The constants above select the other outcomes. */
export function createFakeGeocoder(_firestore: Firestore): Geocoder {
  return {
    async findMatches(address) {
      if (address === OUTAGE_ADDRESS) throw new Error("The fake geocoder is unavailable");
      if (address === AMBIGUOUS_ADDRESS) {
        return ["Austin", "Dallas"].map((city) => buildPoint(`${address}, ${city}`, city));
      }
      const city = /^\d+ [^,]+, *([^,]+)/.exec(address)?.[1];
      return city ? [buildPoint(address, city)] : [];
    },
  };
}
