import { Settings } from "luxon";
import { afterEach, expect, it } from "vitest";
import {
  calculateDueDate,
  calculateNextReminderAt,
  calculateNextRoundAt,
  isInspectionOverdue,
} from "./schedule";

const timeZone = "America/New_York";
const dueInspection = { status: "due", dueAt: "2027-03-15", timeZone } as const;

afterEach(() => {
  Settings.defaultZone = "system";
});

it("the due date counts from the property's date, not from UTC's", () => {
  expect(calculateDueDate(new Date("2027-03-02T02:00:00Z"), 180, timeZone)).toBe("2027-03-15");
});

it("an interval shorter than two weeks shortens the time to submit", () => {
  expect(calculateDueDate(new Date("2027-03-01T17:00:00Z"), 7, timeZone)).toBe("2027-03-08");
});

it("a round starts at 10:00 local time across a clock change", () => {
  expect(calculateNextRoundAt(new Date("2027-03-01T17:00:00Z"), 30, timeZone)).toEqual(
    new Date("2027-03-31T14:00:00Z"),
  );
});

it("an inspection is on time until its due date ends at the property", () => {
  expect(isInspectionOverdue(dueInspection, new Date("2027-03-16T03:59:00Z"))).toBe(false);
  expect(isInspectionOverdue(dueInspection, new Date("2027-03-16T04:00:00Z"))).toBe(true);
});

it.each(["Asia/Tokyo", "Pacific/Honolulu"])(
  "an inspection becomes overdue at the same instant on a phone in %s",
  (deviceZone) => {
    Settings.defaultZone = deviceZone;

    expect(isInspectionOverdue(dueInspection, new Date("2027-03-16T03:59:00Z"))).toBe(false);
    expect(isInspectionOverdue(dueInspection, new Date("2027-03-16T04:00:00Z"))).toBe(true);
  },
);

it("reminders end a week after the due date", () => {
  expect(calculateNextReminderAt(dueInspection, new Date("2027-03-22T14:00:00Z"))).toBeNull();
});
