import type { User } from "@commonkeep/domain/accounts/documents";
import type { Membership, Organization } from "@commonkeep/domain/organizations/documents";
import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import { createContext, use } from "react";

/** The signed-in account, live. */
export interface Session {
  uid: string;
  /** Undefined until sign-up has created the profile. */
  user: User | undefined;
  memberships: Membership[];
  /** The active one of `memberships`, and its organization. */
  membership: Membership | undefined;
  organization: Organization | undefined;
  providerProfile: ProviderProfile | undefined;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a signed-in user");
  return session;
}

/** For screens of managers and members, which always have an active organization. */
export function useCommunity() {
  const { uid, membership, organization } = useSession();
  if (!membership || !organization) throw new Error("useCommunity requires an active membership");
  return {
    uid,
    orgId: organization.id,
    membership,
    organization,
    isManager: membership.role === "manager",
  };
}
