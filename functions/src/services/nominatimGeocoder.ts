import type { ResolvedAddress } from "@commonkeep/domain/organizations/documents";
import { distanceBetween } from "geofire-common";
import { z } from "zod";
import { createRefusal } from "../core/refusals";
import type { Geocoder } from "./geocoder";

const TIMEOUT_MS = 10_000;
const MAX_RESULT_COUNT = 10;

/** One building can come back as several objects: its outline, its entrance and the shops in it. */
const SAME_BUILDING_RADIUS_KM = 0.15;

const placeSchema = z.object({
  osm_type: z.string().optional(),
  osm_id: z.union([z.number(), z.string()]).optional(),
  lat: z.string().transform(Number).pipe(z.number().min(-90).max(90)),
  lon: z.string().transform(Number).pipe(z.number().min(-180).max(180)),
  address: z.record(z.string(), z.string()),
});
type Place = z.infer<typeof placeSchema>;

function formatAddress({ address }: Place): string {
  const isInUnitedStates = address.country_code === "us";
  const street = [address.house_number, address.road ?? address.place];
  const city =
    address.city ??
    address.town ??
    address.village ??
    address.hamlet ??
    address.municipality ??
    address.county;
  const state = isInUnitedStates ? address["ISO3166-2-lvl4"]?.replace("US-", "") : undefined;
  const region = [state ?? address.state, address.postcode];
  return [street, [city], region, isInUnitedStates ? [] : [address.country]]
    .map((parts) => parts.filter(Boolean).join(" "))
    .filter(Boolean)
    .join(", ");
}

function isSameBuilding(first: Place, second: Place): boolean {
  return (
    first.address.house_number === second.address.house_number &&
    first.address.road === second.address.road &&
    distanceBetween([first.lat, first.lon], [second.lat, second.lon]) <= SAME_BUILDING_RADIUS_KM
  );
}

async function convertPlace(place: Place): Promise<ResolvedAddress> {
  const { find: findTimeZones } = await import("geo-tz");
  const { osm_type: objectType, osm_id: objectId, lat, lon: lng } = place;
  return {
    // `place_id` changes with each import. An interpolated house number has the id of its street
    // or of its address range, so this id is not unique to a building.
    placeId: objectType && objectId ? `${objectType}:${objectId}` : `point:${lat},${lng}`,
    address: formatAddress(place),
    lat,
    lng,
    timeZone: findTimeZones(lat, lng)[0] ?? "UTC",
  };
}

async function searchPlaces(baseUrl: string, address: string): Promise<Place[]> {
  const url = new URL("search", baseUrl.replace(/\/?$/, "/"));
  url.search = new URLSearchParams({
    q: address,
    format: "jsonv2",
    addressdetails: "1",
    limit: String(MAX_RESULT_COUNT),
  }).toString();
  const response = await fetch(url, {
    headers: { "user-agent": "Commonkeep", "accept-language": "en" },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Nominatim answered with HTTP ${response.status}`);
  return z.array(placeSchema).parse(await response.json());
}

/** Geocodes with the Nominatim search API at `GEOCODER_URL`. */
export function createNominatimGeocoder({ GEOCODER_URL: baseUrl }: NodeJS.ProcessEnv): Geocoder {
  return {
    async findMatches(address) {
      if (!baseUrl) throw createRefusal("service_not_configured", "GEOCODER_URL is not set");
      const places = await searchPlaces(baseUrl, address);
      const buildings = places.filter((place) => place.address.house_number);
      const distinctBuildings = buildings.filter(
        (building, index) =>
          !buildings.slice(0, index).some((earlier) => isSameBuilding(earlier, building)),
      );
      return Promise.all(distinctBuildings.map(convertPlace));
    },
  };
}
