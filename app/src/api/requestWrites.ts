import type { NewRequest } from "@commonkeep/domain/requests/requestForm";
import { doc, serverTimestamp, setDoc } from "firebase/firestore";
import type { FirebaseClient } from "./client";
import { applyTimeout, getErrorReason } from "./errors";
import { fetchDocuments } from "./firestoreReads";
import { selectRequest } from "./requests";

/** Firestore keeps an unanswered write pending forever. */
const WRITE_TIMEOUT_MS = 20_000;

/**
 * Stores `request` under `requestId`, and is safe to repeat. Resolves to `id_in_use`, storing nothing,
 * if the reporter has already sent a request with another description or unit under that id.
 */
export async function createRequest(
  client: FirebaseClient,
  requestId: string,
  request: NewRequest,
): Promise<"stored" | "id_in_use"> {
  const fields = { ...request, status: "submitted", createdAt: serverTimestamp() };
  try {
    const write = setDoc(doc(client.firestore, "requests", requestId), fields);
    await applyTimeout(write, WRITE_TIMEOUT_MS);
    return "stored";
  } catch (error) {
    if (getErrorReason(error) !== "permission-denied") throw error;
    // The rules deny a repeated create as an update.
    const [stored] = await fetchDocuments(client, selectRequest(requestId));
    if (stored?.reporterId !== request.reporterId) throw error;
    const isSame = stored.description === request.description && stored.unit === request.unit;
    return isSame ? "stored" : "id_in_use";
  }
}
