import { resolveLocalTime } from "@commonkeep/domain/amenities/slots";
import { addDays, getLocalDate } from "@commonkeep/domain/common/time";
import type { OperationInput } from "@commonkeep/domain/operations";
import type { LoginName } from "../logins";
import { SEED_TIME_ZONE } from "./workingHours";
import type { SeedContext } from "./seedContext";

/** Bookings are made this long ago, so that they can fall on past days and on today's past hours. */
const BOOKING_LEAD_DAYS = 2;

type AmenityFields = Omit<OperationInput<"saveAmenity">, "propertyId">;

const DEFAULT_RULES = {
  slotMinutes: 60,
  capacity: 1,
  maxActiveBookingsPerUnit: 3,
  advanceDays: 30,
};

const MAPLE_COURT_AMENITIES: AmenityFields[] = [
  {
    ...DEFAULT_RULES,
    amenityId: "tennis-court",
    name: "Tennis court",
    coverArt: "tennis_court",
    openTime: "08:00",
    closeTime: "20:00",
    houseRules:
      "Non-marking shoes only.\nUp to four players per booking.\nPlease lock the gate when you leave.",
  },
  {
    ...DEFAULT_RULES,
    amenityId: "pool",
    name: "Pool",
    coverArt: "pool",
    openTime: "07:00",
    closeTime: "20:30",
    slotMinutes: 90,
    capacity: 4,
    houseRules: "No glass on the deck. Children under 14 need an adult with them.",
  },
  {
    ...DEFAULT_RULES,
    amenityId: "clubhouse",
    name: "Clubhouse",
    coverArt: "clubhouse",
    openTime: "10:00",
    closeTime: "22:00",
    slotMinutes: 240,
    maxActiveBookingsPerUnit: 1,
    advanceDays: 90,
    houseRules: "Up to 30 guests. Music off by 10 PM. Take your trash to the bins by the garage.",
  },
  {
    ...DEFAULT_RULES,
    amenityId: "grill",
    name: "Grill patio",
    coverArt: "grill",
    openTime: "11:00",
    closeTime: "21:00",
    slotMinutes: 120,
    houseRules: "Brush the grates and close the gas valve when you're done.",
  },
];

const OAKLINE_LOFTS_AMENITIES: AmenityFields[] = [
  {
    ...DEFAULT_RULES,
    amenityId: "gym",
    name: "Fitness room",
    coverArt: "gym",
    openTime: "05:00",
    closeTime: "23:00",
    capacity: 3,
    houseRules: "Wipe down the equipment and re-rack your weights.",
  },
  {
    ...DEFAULT_RULES,
    amenityId: "rooftop",
    name: "Rooftop terrace",
    coverArt: "rooftop",
    openTime: "12:00",
    closeTime: "00:00",
    slotMinutes: 180,
  },
];

/** In order of `dayOffset`, so that earlier bookings have ended before later ones count toward a limit. */
const BOOKINGS: [login: LoginName, amenityId: string, dayOffset: number, time: string][] = [
  ["member", "pool", -9, "10:00"],
  ["member", "tennis-court", -4, "17:00"],
  ["neighbor", "tennis-court", 0, "09:00"],
  ["boardMember", "tennis-court", 0, "13:00"],
  ["secondNeighbor", "tennis-court", 0, "18:00"],
  ["secondNeighbor", "pool", 0, "07:00"],
  ["neighbor", "pool", 0, "16:00"],
  ["boardMember", "pool", 0, "16:00"],
  ["tenant", "gym", 0, "18:00"],
  ["neighbor", "tennis-court", 1, "09:00"],
  ["secondNeighbor", "tennis-court", 1, "13:00"],
  ["member", "tennis-court", 1, "17:00"],
  ["secondNeighbor", "pool", 1, "10:00"],
  ["neighbor", "pool", 1, "10:00"],
  ["member", "grill", 3, "17:00"],
  ["tenant", "rooftop", 5, "18:00"],
  ["member", "clubhouse", 6, "14:00"],
  ["boardMember", "clubhouse", 12, "18:00"],
];

function getDate(dayOffset: number): string {
  return addDays(getLocalDate(new Date(), SEED_TIME_ZONE), dayOffset);
}

function getStartsAt(dayOffset: number, time: string): string {
  return resolveLocalTime(getDate(dayOffset), time, SEED_TIME_ZONE).toISOString();
}

/** Adds `amenities` to the property where `resident` lives. */
async function addAmenities(
  seed: SeedContext,
  manager: LoginName,
  resident: LoginName,
  amenities: AmenityFields[],
): Promise<void> {
  const { propertyId } = await seed.getMembership(resident);
  if (!propertyId) throw new Error(`User ${resident} has no propertyId`);
  for (const fields of amenities)
    await seed.call(manager, "saveAmenity", { ...fields, propertyId });
}

export async function seedAmenities(seed: SeedContext): Promise<void> {
  seed.setAge({ days: 20 });
  await addAmenities(seed, "manager", "member", MAPLE_COURT_AMENITIES);
  await addAmenities(seed, "landlord", "tenant", OAKLINE_LOFTS_AMENITIES);

  for (const [index, [login, amenityId, dayOffset, time]] of BOOKINGS.entries()) {
    seed.setAge({ days: BOOKING_LEAD_DAYS + Math.max(-dayOffset, 0) });
    const startsAt = getStartsAt(dayOffset, time);
    await seed.call(login, "createBooking", { bookingId: `booking-${index}`, amenityId, startsAt });
  }

  seed.setAge({ hours: 5 });
  await seed.call("manager", "createBooking", {
    bookingId: "booking-by-phone",
    amenityId: "tennis-court",
    startsAt: getStartsAt(1, "11:00"),
    unit: "6D",
  });
  await seed.call("manager", "closeAmenity", {
    amenityId: "grill",
    closureId: "gas-line",
    period: {
      startDate: getDate(3),
      startTime: "15:00",
      endDate: getDate(3),
      endTime: "21:00",
      reason: "The gas line is being replaced",
    },
  });
}
