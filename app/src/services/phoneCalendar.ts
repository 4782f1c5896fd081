// The current API opens the editor only from a calendar object, which takes read access to obtain.
import {
  createEventInCalendarAsync,
  getCalendarPermissionsAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";
import { i18n } from "../i18n/i18n";
import { ensurePermission } from "../permissions/ensurePermission";
import type { Calendar } from "./calendar";

/** From this version on, as on Android, the editor runs outside the app and needs no permission. */
const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function ensureEditorAccess(): Promise<boolean> {
  const needsPermission =
    Platform.OS === "ios" &&
    Number.parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  if (!needsPermission) return true;
  return ensurePermission(
    { getState: getCalendarPermissionsAsync, request: requestCalendarPermissionsAsync },
    {
      icon: "calendar",
      refusal: {
        title: i18n.t("calendarRefusal.title", { ns: "community" }),
        message: i18n.t("calendarRefusal.message", { ns: "community" }),
      },
    },
  );
}

export const phoneCalendar: Calendar = {
  async openEventEditor({ title, location, notes, startsAt, endsAt, timeZone }) {
    if (!(await ensureEditorAccess())) return;
    await createEventInCalendarAsync({
      title,
      location,
      notes: notes ?? undefined,
      startDate: startsAt,
      endDate: endsAt,
      timeZone,
    });
  },
};
