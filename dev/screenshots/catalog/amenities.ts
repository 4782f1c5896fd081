import { resolveLocalTime } from "@commonkeep/domain/amenities/slots";
import { addDays, getLocalDate } from "@commonkeep/domain/common/time";
import type { Page } from "playwright-core";
import { SEED_TIME_ZONE } from "../../seed/workingHours";
import type { SeedContext } from "../../seed/seedContext";
import type { Screenshot } from "../types";

const LONG_NAME = "Wolfeschlegelstein Memorial Multipurpose Recreation Hall and Conservatory";

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).first().click();
}

function selectTomorrow(page: Page) {
  return page.getByRole("radiogroup", { name: "Day" }).getByRole("radio").nth(1).click();
}

async function selectAmenity(page: Page, name: string) {
  await page.getByRole("radio", { name }).click();
  await selectTomorrow(page);
}

function getInstantTomorrow(time: string): string {
  const tomorrow = addDays(getLocalDate(new Date(), SEED_TIME_ZONE), 1);
  return resolveLocalTime(tomorrow, time, SEED_TIME_ZONE).toISOString();
}

/** Adds an amenity with very long texts to the tenant's property, with one booking tomorrow. */
async function addLongAmenity(seed: SeedContext): Promise<string> {
  const amenityId = "long-text";
  await seed.call("landlord", "saveAmenity", {
    amenityId,
    propertyId: (await seed.getMembership("tenant")).propertyId ?? "",
    name: LONG_NAME,
    openTime: "06:00",
    closeTime: "00:00",
    slotMinutes: 135,
    capacity: 120,
    maxActiveBookingsPerUnit: 10,
    advanceDays: 365,
    houseRules: "Leave the hall as you found it, with the chairs stacked by the east wall. ".repeat(
      12,
    ),
  });

  await seed.call("landlord", "createBooking", {
    bookingId: "long-text",
    amenityId,
    startsAt: getInstantTomorrow("10:30"),
    unit: "Penthouse North Tower 1204-B Annex",
  });
  return amenityId;
}

export const amenityScreenshots: Screenshot[] = [
  { name: "book", login: "member", path: "book", interact: selectTomorrow },
  {
    name: "book-capacity",
    login: "member",
    path: "book",
    interact: (page) => selectAmenity(page, "Pool"),
  },
  {
    name: "book-limit",
    login: "member",
    path: "book",
    interact: (page) => selectAmenity(page, "Clubhouse"),
  },
  {
    name: "book-confirm",
    login: "member",
    path: "book",
    async interact(page) {
      await selectTomorrow(page);
      await clickButton(page, "10:00 AM, Free");
    },
  },
  {
    name: "book-closure",
    login: "member",
    path: "book",
    async interact(page) {
      await page.getByRole("radio", { name: "Grill patio" }).click();
      await page.getByRole("radiogroup", { name: "Day" }).getByRole("radio").nth(3).click();
    },
  },
  { name: "book-empty", login: "newMember", path: "book" },
  { name: "book-as-resident", login: "boardMember", path: "my-home/book" },
  { name: "my-bookings", login: "member", path: "my-bookings" },
  {
    name: "my-bookings-past",
    login: "member",
    path: "my-bookings",
    interact: (page) => page.getByRole("radio", { name: "Past" }).click(),
  },
  { name: "my-bookings-empty", login: "newMember", path: "my-bookings" },
  { name: "list", login: "manager", path: "amenities" },
  { name: "list-empty", login: "newManager", path: "amenities" },
  { name: "schedule", login: "manager", path: "amenities/tennis-court", interact: selectTomorrow },
  { name: "schedule-closed", login: "manager", path: "amenities/grill" },
  { name: "book-for-unit-blank", login: "manager", path: "amenities/pool/book" },
  {
    name: "book-for-unit",
    login: "manager",
    path: "amenities/tennis-court/book",
    async interact(page) {
      await clickButton(page, "Resident");
      await clickButton(page, /^Tom Becker/);
    },
  },
  { name: "editor-new", login: "landlord", path: "amenity-editor" },
  { name: "editor", login: "manager", path: "amenity-editor/grill" },
  { name: "closure", login: "manager", path: "amenities/tennis-court/close" },
  {
    name: "affected-bookings",
    login: "manager",
    path: "amenities/tennis-court",
    async interact(page) {
      await selectTomorrow(page);
      await clickButton(page, "More actions");
      await clickButton(page, "Close for a period");
      await clickButton(page, "Maintenance");
      await clickButton(page, "Close for this period");
      await page.getByRole("button", { name: "Go back" }).waitFor();
    },
  },
  {
    name: "schedule-long-text",
    login: "landlord",
    path: async (seed) => `amenities/${await addLongAmenity(seed)}`,
    interact: selectTomorrow,
  },
  {
    name: "list-long-text",
    login: "landlord",
    async path(seed) {
      await addLongAmenity(seed);
      return "amenities";
    },
  },
  {
    name: "my-bookings-long-text",
    login: "aisha",
    async path(seed) {
      const amenityId = await addLongAmenity(seed);
      await seed.call("aisha", "createBooking", {
        bookingId: "long-text-own",
        amenityId,
        startsAt: getInstantTomorrow("10:30"),
      });
      return "my-bookings";
    },
  },
  {
    name: "book-long-text",
    login: "tenant",
    async path(seed) {
      await addLongAmenity(seed);
      return "book";
    },
    async interact(page) {
      await selectAmenity(page, LONG_NAME);
      await clickButton(page, /^10:30 AM/);
    },
  },
];
