import type { RequestSubmission } from "@commonkeep/domain/requests/documents";
import { getReference } from "@commonkeep/functions/core/documents";
import { diagnosisFunctions } from "@commonkeep/functions/diagnosis/index";
import { randomUUID } from "node:crypto";
import type { LoginName } from "../logins";
import type { SeedContext } from "./seedContext";
import { seedPhoto } from "./seedPhoto";

export interface RequestFiling extends Partial<RequestSubmission> {
  reporter: LoginName | (string & {});
  description: string;
  locationInUnit: string;
  /** Drawings in `dev/seed/art` to attach as photos. */
  artNames?: string[];
}

/** Files a request as the app does, by default for the reporter's own unit, and runs its trigger. Returns its id. */
export async function fileRequest(
  seed: SeedContext,
  { reporter, artNames = [], ...fields }: RequestFiling,
): Promise<string> {
  const requestId = randomUUID();
  const [{ orgId, propertyId, unit }, photoKeys] = await Promise.all([
    seed.getMembership(fields.residentId ?? reporter),
    Promise.all(artNames.map((artName) => seedPhoto(seed, reporter, artName))),
  ]);
  const submission: RequestSubmission = {
    orgId,
    propertyId: fields.propertyId ?? propertyId ?? (await seed.findId("properties", { orgId })),
    unit: unit ?? "",
    photoKeys,
    reporterId: reporter,
    status: "submitted",
    createdAt: seed.services.clock.now(),
    ...fields,
  };
  await getReference(seed.firestore, "requests", requestId).create({
    id: requestId,
    ...submission,
  });
  await diagnosisFunctions.triggers.diagnoseRequest.run(
    { params: { requestId }, before: undefined, after: submission },
    seed,
  );
  return requestId;
}
