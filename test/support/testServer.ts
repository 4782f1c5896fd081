import type { OperationInput, OperationName } from "@commonkeep/domain/operations";
import type { CollectionId } from "@commonkeep/domain/documents";
import { getReference } from "@commonkeep/functions/core/documents";
import { executeOperation } from "@commonkeep/functions/core/executeOperation";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { randomUUID } from "node:crypto";
import { createFakeContext } from "../fakes/createFakeContext";

export interface Caller {
  id: string;
  email?: string;
  isPlatformAdmin?: boolean;
}

/** Runs the server's code in this process, with fakes, against the emulated project `projectId`. */
export function connectTestServer(projectId: string) {
  const app = initializeApp({ projectId }, randomUUID());
  const { firestore, services } = createFakeContext(app);
  return {
    app,
    firestore,
    /** A test may replace any service: `server.services.geocoder = …`. */
    services,

    /** Calls an operation as `caller`. The input passes through JSON, as it does on the wire. */
    call<Name extends OperationName>(caller: Caller, name: Name, input: OperationInput<Name>) {
      const wireInput = JSON.parse(JSON.stringify(input ?? null, (_key, value) => value ?? null));
      return executeOperation(name, wireInput, {
        firestore,
        services,
        uid: caller.id,
        email: caller.email ?? null,
        isPlatformAdmin: caller.isPlatformAdmin ?? false,
      });
    },

    async read<Id extends CollectionId>(collectionId: Id, documentId: string) {
      return (await getReference(firestore, collectionId, documentId).get()).data();
    },

    async listNotifications(user: Caller) {
      const snapshot = await firestore
        .collection(`users/${user.id}/notifications`)
        .orderBy("createdAt")
        .get();
      return snapshot.docs.map((document) => document.data());
    },

    /** Fixes `services.clock` at `time`. */
    setTime(time: Date | string | number) {
      services.clock = { now: () => new Date(time) };
    },

    disconnect: () => deleteApp(app),
  };
}

export type TestServer = ReturnType<typeof connectTestServer>;
