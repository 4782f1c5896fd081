import type { UserNotificationFields } from "../notifications/documents";

export const ROLES = ["manager", "member", "provider"] as const;
export type Role = (typeof ROLES)[number];

/** The end of a membership. Invite codes created up to `removedAt` no longer admit the user. */
export interface Removal {
  orgName: string;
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

export interface AccountDocuments {
  users: User;
  operationResults: OperationResult;
}
