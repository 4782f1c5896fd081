import type { Trade } from "@commonkeep/domain/common/trades";
import { listMatchingTrades } from "@commonkeep/domain/dispatch/ranking";
import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import { MAX_RADIUS_KM } from "@commonkeep/domain/providers/operations";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection, readQuery } from "../core/documents";

const EARTH_RADIUS_KM = 6371;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Each band of service radii is searched only as far as its providers travel. */
const RADIUS_BANDS = [
  { aboveKm: 0, upToKm: 20 },
  { aboveKm: 20, upToKm: 50 },
  { aboveKm: 50, upToKm: MAX_RADIUS_KM },
];

interface Point {
  lat: number;
  lng: number;
}

/** Returns a box that contains the circle. One that would cross a pole or the antimeridian spans all longitudes. */
function calculateBoundingBox({ lat, lng }: Point, radiusKm: number) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latDelta = angle * DEGREES_PER_RADIAN;
  const lngSine = Math.sin(angle) / Math.cos(lat / DEGREES_PER_RADIAN);
  const lngDelta = lngSine < 1 ? Math.asin(lngSine) * DEGREES_PER_RADIAN : Infinity;
  const isWrapping = Math.abs(lng) + lngDelta > 180;
  return {
    south: lat - latDelta,
    north: lat + latDelta,
    west: isWrapping ? -180 : lng - lngDelta,
    east: isWrapping ? 180 : lng + lngDelta,
  };
}

function buildBandQuery(
  firestore: Firestore,
  center: Point,
  trade: Trade,
  { aboveKm, upToKm }: (typeof RADIUS_BANDS)[number],
) {
  const { south, north, west, east } = calculateBoundingBox(center, upToKm);
  return getCollection(firestore, "providerProfiles")
    .where("trades", "array-contains-any", listMatchingTrades(trade))
    .where("lat", ">=", south)
    .where("lat", "<=", north)
    .where("lng", ">=", west)
    .where("lng", "<=", east)
    .where("radiusKm", ">", aboveKm)
    .where("radiusKm", "<=", upToKm);
}

/** Returns every provider with a matching trade whose service area contains `center`, and some that fall just short. */
export async function queryNearbyProviders(
  firestore: Firestore,
  center: Point,
  trade: Trade,
): Promise<ProviderProfile[]> {
  const bands = await Promise.all(
    RADIUS_BANDS.map((band) => readQuery(buildBandQuery(firestore, center, trade, band))),
  );
  return bands.flat();
}

/** Counts the providers with a matching trade within the largest service radius of `center`, whatever their own radius. */
export async function countRegionalProviders(
  firestore: Firestore,
  center: Point,
  trade: Trade,
): Promise<number> {
  const allRadii = { aboveKm: 0, upToKm: MAX_RADIUS_KM };
  return (await buildBandQuery(firestore, center, trade, allRadii).count().get()).data().count;
}
