export const COVER_ARTS = ["clubhouse", "tennis_court", "pool", "gym", "grill", "rooftop"] as const;
export type CoverArt = (typeof COVER_ARTS)[number];

/** A half-open period: it includes `startsAt` and excludes `endsAt`. */
export interface Interval {
  startsAt: Date;
  endsAt: Date;
}

export interface Closure extends Interval {
  id: string;
  reason: string;
}

export interface Amenity {
  id: string;
  orgId: string;
  propertyId: string;
  name: string;
  /** `HH:mm` in the property's time zone. A `closeTime` of `00:00` is the end of the day. */
  openTime: string;
  closeTime: string;
  slotMinutes: number;
  /** The number of bookings that may overlap. */
  capacity: number;
  maxActiveBookingsPerUnit: number;
  advanceDays: number;
  houseRules: string | null;
  coverArt: CoverArt;
  /** Replaces `coverArt`. */
  coverPhotoKey: string | null;
  /** Ordered by `startsAt`. */
  closures: Closure[];
  isArchived: boolean;
  createdAt: Date;
}

/** An amenity with the time zone of its property. */
export type ZonedAmenity = Amenity & { timeZone: string };

/** Why a booking no longer fits its amenity. */
export type ConflictCause = "archived" | "closure" | "hours" | "capacity";
export type CancellationCause = ConflictCause | "resident" | "manager" | "moved_out";

export interface Cancellation {
  cause: CancellationCause;
  /** The manager's text. */
  reason: string | null;
}

export interface Booking extends Interval {
  id: string;
  orgId: string;
  propertyId: string;
  amenityId: string;
  amenityName: string;
  /** Null if a manager booked for a unit without naming a member. */
  userId: string | null;
  /** Null without a `userId`, and once that user's membership has ended. */
  residentName: string | null;
  unit: string;
  unitKey: string;
  /** The `yyyy-mm-dd` of `startsAt` in `timeZone`, and the id of its `dailyOccupancy` document. */
  date: string;
  timeZone: string;
  status: "confirmed" | "cancelled";
  cancellation: Cancellation | null;
  /** Null if no reminder is pending. */
  remindAt: Date | null;
  createdById: string;
  createdAt: Date;
}

/** The confirmed bookings of one amenity on one date, without identities. */
export interface DailyOccupancy {
  id: string;
  /** Keyed by `getIntervalKey`. */
  bookingCounts: Record<string, number>;
}

interface UnitBooking extends Interval {
  userId: string | null;
}

/** The confirmed bookings of one unit at one amenity. The next booking removes finished entries. */
export interface UnitBookings {
  /** The `unitKey`. */
  id: string;
  bookingsById: Record<string, UnitBooking>;
}

export interface AmenityDocuments {
  amenities: Amenity;
  dailyOccupancy: DailyOccupancy;
  unitBookings: UnitBookings;
  bookings: Booking;
}
