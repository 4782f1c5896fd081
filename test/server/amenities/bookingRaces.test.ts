import { expect, it } from "vitest";
import { bookSlot, buildClosurePeriod } from "../../factories/amenities";
import { addMember, type Community } from "../../factories/people";
import type { TestServer } from "../../support/testServer";
import { setUpAmenity } from "./setUpAmenity";

const COMPETITOR_COUNT = 20;

function addCompetitors(server: TestServer, { property }: Community) {
  return Promise.all(
    Array.from({ length: COMPETITOR_COUNT }, (_, index) =>
      addMember(server, property, { unit: `${100 + index}` }),
    ),
  );
}

/** Counts `calls` by outcome: `confirmed`, a refusal reason, or the text of any other error. */
async function countOutcomes(calls: Promise<unknown>[]) {
  const outcomeCounts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome =
      result.status === "fulfilled"
        ? "confirmed"
        : (result.reason.details?.reason ?? String(result.reason));
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  }
  return outcomeCounts;
}

async function countConfirmedBookings({ firestore }: TestServer) {
  return (await firestore.collection("bookings").where("status", "==", "confirmed").get()).size;
}

it.each([1, 3])(
  "twenty members racing for one slot fill a capacity of %i exactly, and the others get slot_unavailable",
  async (capacity) => {
    const { server, community, amenity } = await setUpAmenity({ capacity });
    const members = await addCompetitors(server, community);

    const outcomes = await countOutcomes(
      members.map((member) => bookSlot(server, member, amenity)),
    );

    expect(outcomes).toEqual({
      confirmed: capacity,
      slot_unavailable: COMPETITOR_COUNT - capacity,
    });
    expect(await countConfirmedBookings(server)).toBe(capacity);
  },
);

it("twenty members racing for different slots of one day all succeed", async () => {
  const { server, community, amenity } = await setUpAmenity({ openTime: "00:00" });
  const members = await addCompetitors(server, community);

  const outcomes = await countOutcomes(
    members.map((member, hour) =>
      bookSlot(server, member, amenity, { time: `${String(hour).padStart(2, "0")}:00` }),
    ),
  );

  expect(outcomes).toEqual({ confirmed: COMPETITOR_COUNT });
});

it("two residents of one unit racing on different days cannot pass the limit", async () => {
  const { server, property, member, amenity } = await setUpAmenity({ maxActiveBookingsPerUnit: 1 });
  const housemate = await addMember(server, property, { unit: "Apt 4b" });

  const outcomes = await countOutcomes([
    bookSlot(server, member, amenity, { dayOffset: 2 }),
    bookSlot(server, housemate, amenity, { dayOffset: 3 }),
  ]);

  expect(outcomes).toEqual({ confirmed: 1, unit_limit_reached: 1 });
});

it("a booking cancelled twice at once frees one unit of capacity", async () => {
  const { server, community, manager, member, neighbor, amenity } = await setUpAmenity({
    capacity: 2,
  });
  await bookSlot(server, neighbor, amenity);
  const bookingId = await bookSlot(server, member, amenity);
  await Promise.all(
    [member, manager].map((caller) => server.call(caller, "cancelBooking", { bookingId })),
  );

  const members = await addCompetitors(server, community);
  const outcomes = await countOutcomes(members.map((other) => bookSlot(server, other, amenity)));

  expect(outcomes.confirmed).toBe(1);
});

it("no booking that races a closure remains confirmed", async () => {
  const { server, community, manager, amenity } = await setUpAmenity({ capacity: 20 });
  const members = (await addCompetitors(server, community)).slice(0, 5);

  await Promise.all([
    countOutcomes(members.map((member) => bookSlot(server, member, amenity))),
    server.call(manager, "closeAmenity", {
      amenityId: amenity.id,
      closureId: "closure",
      period: buildClosurePeriod(amenity.getDate(2)),
    }),
  ]);

  expect(await countConfirmedBookings(server)).toBe(0);
});
