import type { amenityOperations } from "@commonkeep/domain/amenities/operations";
import type { AreaFunctions } from "../core/types";
import { cancelBooking } from "./cancelBooking";
import { closeAmenity } from "./closeAmenity";
import { createBooking } from "./createBooking";
import { listAffectedBookings } from "./listAffectedBookings";
import { reopenAmenity } from "./reopenAmenity";
import { saveAmenity } from "./saveAmenity";
import { sendBookingReminders } from "./sendBookingReminders";
import { setAmenityArchived } from "./setAmenityArchived";
import { syncMemberBookings } from "./syncMemberBookings";

export const amenityFunctions = {
  operations: {
    saveAmenity,
    closeAmenity,
    reopenAmenity,
    setAmenityArchived,
    listAffectedBookings,
    createBooking,
    cancelBooking,
  },
  triggers: {
    syncMemberBookings: {
      document: "memberships/{membershipId}",
      eventType: "written",
      run: syncMemberBookings,
    },
  },
  scheduledJobs: { sendBookingReminders: { intervalMinutes: 5, run: sendBookingReminders } },
} satisfies AreaFunctions<keyof typeof amenityOperations>;
