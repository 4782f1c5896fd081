import type { communityOperations } from "@commonkeep/domain/community/operations";
import {
  buildAnnouncementInput,
  buildEventInput,
  createEvent,
  postAnnouncement,
} from "../factories/community";
import type { Scenarios } from "./types";

export const communityScenarios: Scenarios<keyof typeof communityOperations> = {
  saveAnnouncement: {
    allowedActors: ["manager"],
    prepare: async ({ community }) => buildAnnouncementInput(community, { pushed: true }),
  },
  deleteAnnouncement: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      const { orgId, announcementId } = await postAnnouncement(server, community);
      return { orgId, announcementId };
    },
  },
  saveEvent: {
    allowedActors: ["manager"],
    prepare: async ({ community }) => buildEventInput(community),
  },
  cancelEvent: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      const { orgId, eventId } = await createEvent(server, community);
      return { orgId, eventId, reason: "The clubhouse is closed." };
    },
  },
};
