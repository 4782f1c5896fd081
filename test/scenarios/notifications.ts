import type { notificationOperations } from "@commonkeep/domain/notifications/operations";
import { randomUUID } from "node:crypto";
import type { ActorName, Scenarios } from "./types";

/** Each account manages its own devices. */
const ALL_ACTORS: ActorName[] = [
  "member",
  "manager",
  "neighbor",
  "otherManager",
  "provider",
  "otherProvider",
  "outsider",
  "platformAdmin",
];

export const notificationScenarios: Scenarios<keyof typeof notificationOperations> = {
  savePushToken: {
    allowedActors: ALL_ACTORS,
    prepare: async () => ({ token: randomUUID(), platform: "ios" }),
  },
  deletePushToken: {
    allowedActors: ALL_ACTORS,
    async prepare({ server, actors }) {
      const device = { token: randomUUID(), platform: "ios" } as const;
      await server.call(actors.member, "savePushToken", device);
      return device;
    },
  },
};
