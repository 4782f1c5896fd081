import type { UserNotificationFields } from "../notifications/documents";
import type { MembershipRole } from "../organizations/documents";

export const ROLES = ["manager", "member", "provider"] as const;
export type Role = (typeof ROLES)[number];

/** The end of a membership. Invite codes created up to `removedAt` no longer admit the user. */
export interface Removal {
  orgName: string;
  role: MembershipRole;
  removedAt: Date;
  /** True if the user left by choice. */
  isVoluntary: boolean;
}

export interface User extends UserNotificationFields {
  id: string;
  /** Selects the onboarding. It grants nothing: access follows memberships. */
  role: Role;
  displayName: string;
  email: string;
  phone: string | null;
  /** The organization of the user's application, until `closeApplication` ends the status screen. */
  applicationOrgId?: string | null;
  /** The latest removal from each organization, by `orgId`. */
  removals?: Record<string, Removal>;
  createdAt: Date;
}

/** What a create with an `operationId` returned, stored under the caller's user document. */
interface OperationResult {
  id: string;
  output: Record<string, string>;
  /** A TTL policy on this field deletes old results. */
  expiresAt: Date;
}

/** Exists from the deletion of an account until its personal data is erased everywhere. No client can read it. */
export interface AccountDeletion {
  /** The uid. */
  id: string;
  displayName: string;
  /** Each organization that the user manages or once managed. */
  managedOrgIds: string[];
}

export interface AccountDocuments {
  accountDeletions: AccountDeletion;
  users: User;
  operationResults: OperationResult;
}
