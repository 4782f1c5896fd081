import type { Calendar } from "@commonkeep/app/src/services/calendar";

/** A browser has no system event editor, so this shows what a phone would hand to it. */
export const browserCalendar: Calendar = {
  async openEventEditor({ title, location, startsAt, endsAt }) {
    alert([title, location, startsAt.toLocaleString(), endsAt.toLocaleString()].join("\n"));
  },
};
