import type { Geocoder } from "./geocoder";

export function createNominatimGeocoder(_environment: NodeJS.ProcessEnv): Geocoder {
  return {};
}
