import type { Geocoder } from "@commonkeep/functions/services/geocoder";
import type { Firestore } from "firebase-admin/firestore";

export function createDevGeocoder(_firestore: Firestore): Geocoder {
  return {};
}
