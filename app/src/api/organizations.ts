import { getMembershipId, type MembershipRole } from "@commonkeep/domain/organizations/documents";
import { getMemberSearchTokens } from "@commonkeep/domain/organizations/memberships";
import { defineDocument, defineQuery } from "./queries";
import { selectProperties } from "./session";

interface MemberFilter {
  propertyId?: string;
  /** The start of a name, of any word in it, or of a unit. */
  search?: string;
}

/** Everyone in the organization, by property and unit. Managers who live elsewhere come first. */
export function selectMembers(orgId: string, { propertyId, search = "" }: MemberFilter = {}) {
  const searchTokens = getMemberSearchTokens(search);
  return defineQuery("memberships", {
    where: [
      ["orgId", "==", orgId],
      ...(propertyId ? [["propertyId", "==", propertyId] as const] : []),
      ...(searchTokens.length > 0
        ? [["searchTokens", "array-contains-any", searchTokens] as const]
        : []),
    ],
    orderBy: [...(propertyId ? [] : [["propertyId", "asc"] as const]), ["sortKey", "asc"]],
  });
}

export function selectMembership(orgId: string, userId: string) {
  return defineDocument("memberships", getMembershipId(orgId, userId));
}

/** Enough to find the first property and to tell whether it is the only one. */
export function selectFirstProperties(orgId: string) {
  return { ...selectProperties(orgId), pageSize: 2 };
}

export function selectManagers(orgId: string) {
  return defineQuery("memberships", {
    where: [
      ["orgId", "==", orgId],
      ["role", "==", "manager"],
    ],
  });
}

/** Newest first. A manager's code in the result may have expired; see `isInviteCodeUsable`. */
export function selectActiveInviteCodes(orgId: string, role: MembershipRole, propertyId?: string) {
  return defineQuery("inviteCodes", {
    where: [
      ["orgId", "==", orgId],
      ["role", "==", role],
      ["status", "==", "active"],
      ...(propertyId ? [["propertyId", "==", propertyId] as const] : []),
    ],
    orderBy: [["createdAt", "desc"]],
  });
}
