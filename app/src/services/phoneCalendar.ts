import type { Calendar } from "./calendar";

export const phoneCalendar: Calendar = {};
