import type { UserNotificationFields } from "../notifications/documents";

export const ROLES = ["manager", "member", "provider"] as const;
export type Role = (typeof ROLES)[number];

export interface User extends UserNotificationFields {
  id: string;
  /** Selects the onboarding. It grants nothing: access follows memberships. */
  role: Role;
  displayName: string;
  email: string;
  phone: string | null;
  createdAt: Date;
}

export interface AccountDocuments {
  users: User;
}
