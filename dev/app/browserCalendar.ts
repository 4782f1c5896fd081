import type { Calendar } from "@commonkeep/app/src/services/calendar";

export const browserCalendar: Calendar = {};
