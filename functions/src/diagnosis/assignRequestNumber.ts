import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { buildSearchTokens } from "@commonkeep/domain/requests/searchTokens";
import { FieldValue, type Firestore } from "firebase-admin/firestore";
import { getReference } from "../core/documents";
import { isWriteConflict } from "../core/isWriteConflict";

const REQUEST_NUMBER_OFFSET = 1000;
const MAX_WRITE_ATTEMPTS = 10;

/**
 * Returns a number that is unique in the organization. Reading the counter as of the increment's own
 * commit time yields that increment's value without a lock, so a burst of requests does not contend.
 */
async function allocateRequestNumber(firestore: Firestore, orgId: string): Promise<number> {
  const counter = firestore.collection("requestCounters").doc(orgId);
  const { writeTime } = await counter.set(
    { requestCount: FieldValue.increment(1) },
    { merge: true },
  );
  const snapshot = await firestore.runTransaction((transaction) => transaction.get(counter), {
    readOnly: true,
    readTime: writeTime,
  });
  return REQUEST_NUMBER_OFFSET + Number(snapshot.get("requestCount"));
}

/**
 * Gives the request a `requestNumber` unless it has one. The write has a precondition in place of a
 * transaction, so it holds no lock that the diagnosis or a manager's action could wait for.
 */
export async function assignRequestNumber(
  firestore: Firestore,
  { id, orgId }: Pick<MaintenanceRequest, "id" | "orgId">,
): Promise<void> {
  const reference = getReference(firestore, "requests", id);
  let requestNumber: number | undefined;
  for (let attempt = 1; ; attempt++) {
    const snapshot = await reference.get();
    const request = snapshot.data();
    if (!request || request.requestNumber !== undefined) return;
    requestNumber ??= await allocateRequestNumber(firestore, orgId);
    try {
      await reference.update(
        { requestNumber, searchTokens: buildSearchTokens({ ...request, requestNumber }) },
        { lastUpdateTime: snapshot.updateTime },
      );
      return;
    } catch (error) {
      if (!isWriteConflict(error) || attempt === MAX_WRITE_ATTEMPTS) throw error;
    }
  }
}
