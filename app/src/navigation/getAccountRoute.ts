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
  if (membership) return membership.role;
  if (user.role === "provider")
    return providerProfile?.payoutAccountId ? "provider" : "providerSetup";
  return user.role === "manager" ? "application" : "join";
}
