import type { requestOperations } from "@commonkeep/domain/requests/operations";
import { randomUUID } from "node:crypto";
import { createRequest } from "../factories/maintenance";
import type { Scenarios } from "./types";

export const requestScenarios: Scenarios<keyof typeof requestOperations> = {
  approveRequest: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      return { requestId: (await createRequest(server, community)).id };
    },
  },
  rejectRequest: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      const request = await createRequest(server, community);
      return { requestId: request.id, reason: "This is the owner's responsibility." };
    },
  },
  closeRequest: {
    allowedActors: ["manager", "member"],
    async prepare({ server, community }) {
      const request = await createRequest(server, community);
      return { requestId: request.id, reason: "No longer needed." };
    },
  },
  handleRequestExternally: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      const request = await createRequest(server, community, { status: "approved" });
      return { requestId: request.id, handlerName: "Joe, our super" };
    },
  },
  addRequestNote: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      const request = await createRequest(server, community);
      return { requestId: request.id, noteId: randomUUID(), text: "Third leak this year." };
    },
  },
  deleteRequestNote: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      const request = await createRequest(server, community);
      const ids = { requestId: request.id, noteId: randomUUID() };
      await server.call(community.manager, "addRequestNote", { ...ids, text: "Ask the board." });
      return ids;
    },
  },
};
