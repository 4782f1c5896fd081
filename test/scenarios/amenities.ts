import type { amenityOperations } from "@commonkeep/domain/amenities/operations";
import { randomUUID } from "node:crypto";
import {
  bookSlot,
  buildAmenityInput,
  buildClosurePeriod,
  createAmenity,
} from "../factories/amenities";
import type { Scenarios } from "./types";

export const amenityScenarios: Scenarios<keyof typeof amenityOperations> = {
  saveAmenity: {
    allowedActors: ["manager"],
    prepare: async ({ community }) => buildAmenityInput(community),
  },
  closeAmenity: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      const amenity = await createAmenity(server, community);
      const period = buildClosurePeriod(amenity.getDate(2));
      return { amenityId: amenity.id, closureId: randomUUID(), period };
    },
  },
  reopenAmenity: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      const amenity = await createAmenity(server, community);
      const input = { amenityId: amenity.id, closureId: randomUUID() };
      const period = buildClosurePeriod(amenity.getDate(2));
      await server.call(community.manager, "closeAmenity", { ...input, period });
      return input;
    },
  },
  setAmenityArchived: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      return { amenityId: (await createAmenity(server, community)).id, isArchived: true };
    },
  },
  listAffectedBookings: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      const amenity = await createAmenity(server, community);
      await bookSlot(server, community.member, amenity);
      return { amenityId: amenity.id, isArchived: true };
    },
  },
  createBooking: {
    allowedActors: ["member", "neighbor"],
    async prepare({ server, community }) {
      const amenity = await createAmenity(server, community);
      const startsAt = amenity.getInstant("10:00");
      return { bookingId: randomUUID(), amenityId: amenity.id, startsAt };
    },
  },
  cancelBooking: {
    allowedActors: ["member", "manager"],
    async prepare({ server, community }) {
      const amenity = await createAmenity(server, community);
      return { bookingId: await bookSlot(server, community.member, amenity) };
    },
  },
};
