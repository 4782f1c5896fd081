import { getAccountRoute } from "@commonkeep/app/src/navigation/getAccountRoute";

const removals = { maple: { removedAt: new Date(0) } };
const managerMembership = { orgId: "maple", role: "manager" };

it.each([
  ["nobody signed in", null, "signedOut"],
  ["a sign-in without a profile", {}, "profileSetup"],
  ["a new manager", { user: { role: "manager" } }, "application"],
  ["a new member", { user: { role: "member" } }, "join"],
  ["a member who applied", { user: { role: "member", applicationOrgId: "maple" } }, "application"],
  ["a removed manager", { user: { role: "manager", removals } }, "join"],
  ["a promoted member", { user: { role: "member" }, membership: managerMembership }, "manager"],
  [
    "an applicant who has just been approved",
    { user: { role: "manager", applicationOrgId: "maple" }, membership: managerMembership },
    "application",
  ],
  [
    "a manager who applied for a second organization",
    { user: { role: "manager", applicationOrgId: "oakline" }, membership: managerMembership },
    "manager",
  ],
  [
    "a provider without a payout account",
    { user: { role: "provider" }, providerProfile: { payoutAccountId: null } },
    "providerSetup",
  ],
  [
    "a provider with a payout account",
    { user: { role: "provider" }, providerProfile: { payoutAccountId: "account" } },
    "provider",
  ],
])("routes %s", (_description, session, expectedRoute) => {
  expect(getAccountRoute(session)).toBe(expectedRoute);
});
