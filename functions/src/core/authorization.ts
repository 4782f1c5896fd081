import { getMembershipId, type Membership } from "@commonkeep/domain/organizations/documents";
import type { Firestore } from "firebase-admin/firestore";
import { getReference } from "./documents";
import { createRefusal } from "./refusals";
import type { OperationContext } from "./types";

export function getMembershipReference(firestore: Firestore, orgId: string, userId: string) {
  return getReference(firestore, "memberships", getMembershipId(orgId, userId));
}

/** Returns the caller's `membership`, or refuses with `forbidden` if there is none. */
export function requireMembership(membership: Membership | undefined): Membership {
  if (!membership)
    throw createRefusal("forbidden", "The caller has no membership in the organization");
  return membership;
}

/** Returns the caller's `membership`, or refuses with `forbidden` unless its role is `manager`. */
export function requireManager(membership: Membership | undefined): Membership {
  if (membership?.role !== "manager") {
    throw createRefusal("forbidden", "The caller is not a manager of the organization");
  }
  return membership;
}

export function requirePlatformAdmin({ isPlatformAdmin }: OperationContext): void {
  if (!isPlatformAdmin)
    throw createRefusal("forbidden", "The caller lacks the platformAdmin claim");
}
