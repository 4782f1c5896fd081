import type { MembershipRole } from "@commonkeep/domain/organizations/documents";
import type { TestServer } from "../support/testServer";
import { createUser, type Community } from "./people";

export const APPLICATION = {
  name: "Juniper Ridge HOA",
  type: "association",
  address: "2600 Juniper Ridge, Austin, TX 78746",
} as const;

export const DECLINE_REASON = "That address is an office.";

const PLATFORM_ADMIN = { id: "platform-admin", isPlatformAdmin: true };

/** Submits `APPLICATION` as a new user (Elena Marsh). */
export async function createApplication(server: TestServer) {
  const applicant = await createUser(server, "manager", { displayName: "Elena Marsh" });
  return { applicant, ...(await server.call(applicant, "submitApplication", APPLICATION)) };
}

export function approveApplication(server: TestServer, orgId: string) {
  return server.call(PLATFORM_ADMIN, "reviewApplication", { orgId, decision: "approved" });
}

export function declineApplication(server: TestServer, orgId: string) {
  return server.call(PLATFORM_ADMIN, "reviewApplication", {
    orgId,
    decision: "declined",
    declineReason: DECLINE_REASON,
  });
}

/** Returns a new code from the community's manager. A member's code is for the community's property. */
export async function createInviteCode(
  server: TestServer,
  { organization, property, manager }: Community,
  role: MembershipRole = "member",
) {
  const propertyId = role === "member" ? property.id : null;
  const input = { orgId: organization.id, role, propertyId };
  return (await server.call(manager, "createInviteCode", input)).code;
}
