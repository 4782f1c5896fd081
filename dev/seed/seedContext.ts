import type { OperationInput, OperationName } from "@commonkeep/domain/operations";
import type { Membership } from "@commonkeep/domain/organizations/documents";
import { getCollection, readQuery } from "@commonkeep/functions/core/documents";
import { executeOperation } from "@commonkeep/functions/core/executeOperation";
import type { ServerContext } from "@commonkeep/functions/core/types";
import { systemClock } from "@commonkeep/functions/services/types";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import type { Query } from "firebase-admin/firestore";
import { Duration, type DurationLikeObject } from "luxon";
import { createDevContext } from "../functions/createDevContext";
import { keywordDiagnosisModel } from "../functions/keywordDiagnosisModel";
import { TEST_LOGINS, type LoginName } from "../logins";
import { DEV_PROJECT_ID } from "../settings";
import { getDaytimeInstant } from "./workingHours";

/** Connects to the running emulators. The result is a `ServerContext`, so trigger handlers accept it. */
export function createSeedContext() {
  const app = initializeApp({ projectId: DEV_PROJECT_ID });
  const context: ServerContext = createDevContext(app);
  const { firestore, services } = context;
  // The seed never calls a real model, even if one is configured.
  services.diagnosisModel = keywordDiagnosisModel;

  return {
    ...context,
    auth: getAuth(app),

    /** Calls a real operation as `uid`: a test login's name, or any other seeded user. */
    call<Name extends OperationName>(
      uid: LoginName | (string & {}),
      name: Name,
      input: OperationInput<Name>,
    ) {
      const email = uid in TEST_LOGINS ? TEST_LOGINS[uid as LoginName].email : `${uid}@example.com`;
      return executeOperation(name, input, {
        ...context,
        uid,
        email,
        isPlatformAdmin: uid === "platformAdmin",
      });
    },

    /** Makes later calls happen in the daytime about `age` ago, or with null in the present. The clock keeps running. */
    setAge(age: DurationLikeObject | null): void {
      const ageMs = age ? Duration.fromObject(age).toMillis() : 0;
      const offsetMs = Date.now() - getDaytimeInstant(new Date(), ageMs).getTime();
      services.clock = age ? { now: () => new Date(Date.now() - offsetMs) } : systemClock;
    },

    async getMembership(uid: LoginName | (string & {})): Promise<Membership> {
      const [membership] = await readQuery(
        getCollection(firestore, "memberships").where("userId", "==", uid).limit(1),
      );
      if (!membership) throw new Error(`User ${uid} has no membership`);
      return membership;
    },

    /** Returns the id of a document in `collectionPath` whose fields equal `fields`. */
    async findId(collectionPath: string, fields: Record<string, unknown>): Promise<string> {
      const query = Object.entries(fields).reduce<Query>(
        (partial, [field, value]) => partial.where(field, "==", value),
        firestore.collection(collectionPath),
      );
      const [document] = (await query.limit(1).get()).docs;
      if (!document)
        throw new Error(`No document in ${collectionPath} matches ${JSON.stringify(fields)}`);
      return document.id;
    },
  };
}

export type SeedContext = ReturnType<typeof createSeedContext>;
