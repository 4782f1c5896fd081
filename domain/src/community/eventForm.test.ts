import { expect, it } from "vitest";
import { createEventFormSchema, getWallClockFields } from "./eventForm";

const schema = createEventFormSchema("America/New_York", new Date("2027-03-01T00:00:00Z"));
const values = {
  title: "Board meeting",
  place: "Clubhouse",
  pushed: false,
  startDate: "2027-03-14",
  startTime: "09:00",
  endTime: "10:30",
  endDate: "",
};

it("reads times in the property's zone, also on the day of a clock change", () => {
  expect(schema.parse(values)).toMatchObject({
    startsAt: "2027-03-14T13:00:00.000Z",
    endsAt: "2027-03-14T14:30:00.000Z",
  });
});

it("refuses an end time before the start time on the same day", () => {
  expect(schema.safeParse({ ...values, endTime: "01:00" }).error?.issues).toMatchObject([
    { path: ["endTime"], message: "event_ends_before_start" },
  ]);
});

it("refuses an event that is already over", () => {
  expect(schema.safeParse({ ...values, startDate: "2027-02-14" }).error?.issues).toMatchObject([
    { path: ["startDate"], message: "event_in_past" },
  ]);
});

it("restores the fields of an event that runs past midnight", () => {
  const overnightValues = {
    ...values,
    startTime: "21:00",
    endTime: "01:00",
    endDate: "2027-03-15",
  };
  const { startsAt, endsAt } = schema.parse(overnightValues);

  const range = { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };

  expect(overnightValues).toMatchObject(getWallClockFields(range, "America/New_York"));
});
