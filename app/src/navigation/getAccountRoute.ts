import { getLatestRemoval } from "@commonkeep/domain/accounts/removals";
import type { Session } from "../hooks/useSession";

export type AccountRoute =
  | "signedOut"
  | "profileSetup"
  | "application"
  | "join"
  | "providerSetup"
  | "manager"
  | "member"
  | "provider";

/** Maps the state of an account to the part of the app that it sees. */
export function getAccountRoute(
  session: Pick<Session, "user" | "membership" | "providerProfile"> | null,
): AccountRoute {
  if (!session) return "signedOut";
  const { user, membership, providerProfile } = session;
  if (!user) return "profileSetup";
  if (user.role === "provider") {
    return providerProfile?.payoutAccountId ? "provider" : "providerSetup";
  }
  // An approved applicant stays on the status screen until they open the organization from there.
  if (membership && membership.orgId !== user.applicationOrgId) return membership.role;
  if (user.applicationOrgId) return "application";
  // The join screen explains a removal.
  return user.role === "manager" && !getLatestRemoval(user) ? "application" : "join";
}
