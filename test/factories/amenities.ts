import { resolveLocalTime } from "@commonkeep/domain/amenities/slots";
import { addDays, getLocalDate } from "@commonkeep/domain/common/time";
import type { OperationInput } from "@commonkeep/domain/operations";
import { randomUUID } from "node:crypto";
import type { Caller, TestServer } from "../support/testServer";
import type { Community } from "./people";

/** Returns the `saveAmenity` input of a tennis court with hourly slots from 08:00 to 20:00 and capacity 1. */
export function buildAmenityInput(
  { property }: Community,
  overrides: Partial<OperationInput<"saveAmenity">> = {},
) {
  return {
    amenityId: randomUUID(),
    propertyId: property.id,
    name: "Tennis court",
    openTime: "08:00",
    closeTime: "20:00",
    slotMinutes: 60,
    capacity: 1,
    maxActiveBookingsPerUnit: 2,
    advanceDays: 14,
    ...overrides,
  };
}

/** Stores an amenity. Its dates are `dayOffset` days after the property's date at creation. */
export async function createAmenity(
  server: TestServer,
  community: Community,
  overrides: Partial<OperationInput<"saveAmenity">> = {},
) {
  const input = buildAmenityInput(community, overrides);
  await server.call(community.manager, "saveAmenity", input);
  const { timeZone } = community.property;
  const today = getLocalDate(server.services.clock.now(), timeZone);
  const getDate = (dayOffset: number) => addDays(today, dayOffset);
  return {
    id: input.amenityId,
    input,
    getDate,
    getInstant: (time: string, dayOffset = 2) =>
      resolveLocalTime(getDate(dayOffset), time, timeZone).toISOString(),
  };
}

export type TestAmenity = Awaited<ReturnType<typeof createAmenity>>;

/** Books the slot at `time`, by default in two days, and returns the booking's id. */
export async function bookSlot(
  server: TestServer,
  caller: Caller,
  amenity: TestAmenity,
  {
    time = "10:00",
    dayOffset = 2,
    ...overrides
  }: { time?: string; dayOffset?: number } & Partial<OperationInput<"createBooking">> = {},
) {
  const { bookingId } = await server.call(caller, "createBooking", {
    bookingId: randomUUID(),
    amenityId: amenity.id,
    startsAt: amenity.getInstant(time, dayOffset),
    ...overrides,
  });
  return bookingId;
}

/** Returns a closure of the whole of `date`. */
export function buildClosurePeriod(date: string) {
  return {
    startDate: date,
    startTime: "00:00",
    endDate: date,
    endTime: "00:00",
    reason: "Resurfacing",
  };
}
