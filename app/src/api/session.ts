import { onAuthStateChanged } from "firebase/auth";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import type { FirebaseClient } from "./client";
import { defineDocument, defineQuery } from "./queries";

const MAX_MEMBERSHIP_COUNT = 50;

export function subscribeToUid(
  { auth }: FirebaseClient,
  onChange: (uid: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

/** Reconnects at once. Left alone, the SDK waits out a backoff of up to a minute. */
export async function reconnectFirestore({ firestore }: FirebaseClient): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

export function selectUser(uid: string) {
  return defineDocument("users", uid);
}

export function selectOwnMemberships(uid: string) {
  return defineQuery("memberships", {
    where: [["userId", "==", uid]],
    pageSize: MAX_MEMBERSHIP_COUNT,
  });
}

export function selectOrganization(orgId: string) {
  return defineDocument("organizations", orgId);
}

export function selectProperty(propertyId: string) {
  return defineDocument("properties", propertyId);
}

export function selectProperties(orgId: string) {
  return defineQuery("properties", { where: [["orgId", "==", orgId]], orderBy: [["name", "asc"]] });
}

export function selectProviderProfile(uid: string) {
  return defineDocument("providerProfiles", uid);
}
