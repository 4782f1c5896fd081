import type { accountOperations } from "@commonkeep/domain/accounts/operations";
import { createUser } from "../factories/people";
import type { ActorName, Scenarios } from "./types";

/** For an operation that any signed-in user may call, because it concerns only the caller. */
export const ALL_ACTORS: ActorName[] = [
  "outsider",
  "manager",
  "member",
  "neighbor",
  "otherManager",
  "provider",
  "otherProvider",
  "platformAdmin",
];

export const accountScenarios: Scenarios<keyof typeof accountOperations> = {
  createUserProfile: {
    allowedActors: ALL_ACTORS,
    async prepare({ server, actors }) {
      await server.firestore.doc(`users/${actors.outsider.id}`).delete();
      return { role: "member", displayName: "Sam Okafor" };
    },
  },
  deleteAccount: {
    allowedActors: ALL_ACTORS,
    callsService: true,
    async prepare({ server, actors }) {
      // The Auth emulator does not run beside the server tests.
      server.services.auth = { ...server.services.auth, deleteUser: async () => {} };
      await createUser(server, "member", { id: actors.outsider.id });
      return {};
    },
  },
};
