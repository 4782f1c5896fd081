import type { Geocoder } from "@commonkeep/functions/services/geocoder";
import type { Firestore } from "firebase-admin/firestore";

export function createFakeGeocoder(_firestore: Firestore): Geocoder {
  return {};
}
