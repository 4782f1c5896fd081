import type { Role } from "@commonkeep/domain/accounts/documents";
import type { OperationInput } from "@commonkeep/domain/operations";
import { randomUUID } from "node:crypto";
import { TEST_LOGINS, TEST_PASSWORD, type LoginName } from "../logins";
import type { SeedContext } from "./seedContext";

const LOGINS_BY_ROLE: Record<Role, LoginName[]> = {
  manager: ["manager", "landlord", "newManager", "pendingApplicant", "declinedApplicant"],
  member: ["member", "neighbor", "secondNeighbor", "boardMember", "tenant", "newMember"],
  provider: ["provider", "secondProvider", "electrician", "handyman", "newProvider"],
};

/** Residents who are not test logins, by uid. Each signs in as `<uid>@example.com`. */
const OTHER_RESIDENTS = {
  walter: "Walter Grant",
  yuki: "Yuki Tanaka",
  imani: "Imani Brooks",
  carlos: "Carlos Mendes",
  aisha: "Aisha Rahman",
  ben: "Ben Kowalski",
  chloe: "Chloé Martin",
  devon: "Devon Price",
  grace: "Grace Liu",
  omar: "Omar Haddad",
  tessa: "Tessa Novak",
  felix: "Felix Brandt",
  june: "June Alvarez",
  ravi: "Ravi Menon",
};

type Units = Partial<Record<LoginName | keyof typeof OTHER_RESIDENTS, string>>;

interface ManagedOrganization {
  orgId: string;
  managerId: LoginName;
}

/** Creates a sign-in and, unless `role` is null, its user profile. */
export async function seedAccount(
  seed: SeedContext,
  uid: string,
  displayName: string,
  role: Role | null,
): Promise<void> {
  const email = uid in TEST_LOGINS ? TEST_LOGINS[uid as LoginName].email : `${uid}@example.com`;
  await seed.auth.createUser({ uid, email, password: TEST_PASSWORD });
  if (role) await seed.call(uid, "createUserProfile", { role, displayName });
}

async function seedAccounts(seed: SeedContext): Promise<void> {
  await Promise.all([
    ...Object.entries(LOGINS_BY_ROLE).flatMap(([role, logins]) =>
      logins.map((uid) => seedAccount(seed, uid, TEST_LOGINS[uid].displayName, role as Role)),
    ),
    ...Object.entries(OTHER_RESIDENTS).map(([uid, name]) => seedAccount(seed, uid, name, "member")),
    seedAccount(seed, "platformAdmin", TEST_LOGINS.platformAdmin.displayName, null),
  ]);
  await seed.auth.setCustomUserClaims("platformAdmin", { platformAdmin: true });
  await Promise.all([
    seed.firestore.doc("users/member").update({ phone: "(512) 555-0142" }),
    seed.firestore.doc("users/manager").update({ phone: "(512) 555-0117" }),
    seed.firestore.doc("users/provider").update({ phone: "(512) 555-0168" }),
  ]);
}

async function seedApprovedOrganization(
  seed: SeedContext,
  managerId: LoginName,
  application: OperationInput<"submitApplication">,
) {
  const { orgId, propertyId } = await seed.call(managerId, "submitApplication", application);
  await seed.call("platformAdmin", "reviewApplication", { orgId, decision: "approved" });
  await seed.call(managerId, "closeApplication", { orgId });
  return { orgId, managerId, firstProperty: { propertyId, address: application.address } };
}

async function seedProperty(
  seed: SeedContext,
  { orgId, managerId }: ManagedOrganization,
  property: { propertyId?: string; name: string; address: string },
  units: Units,
): Promise<void> {
  const { propertyId = randomUUID(), name, address } = property;
  await seed.call(managerId, "saveProperty", {
    orgId,
    propertyId,
    name,
    address,
    maintenanceContactId: managerId,
  });
  const { code } = await seed.call(managerId, "createInviteCode", {
    orgId,
    role: "member",
    propertyId,
  });
  await Promise.all(
    Object.entries(units).map(([uid, unit]) => seed.call(uid, "joinOrganization", { code, unit })),
  );
}

async function seedMapleCourt(seed: SeedContext): Promise<void> {
  const name = "Maple Court HOA";
  const organization = await seedApprovedOrganization(seed, "manager", {
    name,
    type: "association",
    address: "1200 Maple Court, Austin, TX 78704",
  });
  const { orgId, firstProperty } = organization;
  await seed.call("manager", "updateOrganization", {
    orgId,
    name,
    officePhone: "(512) 555-0100",
    afterHoursPhone: "(512) 555-0199",
    currency: "USD",
  });
  await seedProperty(
    seed,
    organization,
    { ...firstProperty, name: "Maple Court" },
    {
      member: "4B",
      neighbor: "1C",
      secondNeighbor: "2A",
      boardMember: "9C",
      walter: "3D",
      yuki: "6A",
      imani: "10B",
      carlos: "12A",
    },
  );
  const { code } = await seed.call("manager", "createInviteCode", { orgId, role: "manager" });
  await seed.call("boardMember", "joinOrganization", { code });
}

async function seedOakline(seed: SeedContext): Promise<void> {
  const name = "Oakline Rentals";
  const organization = await seedApprovedOrganization(seed, "landlord", {
    name,
    type: "landlord",
    address: "410 Oakline Avenue, Austin, TX 78702",
  });
  await seed.call("landlord", "updateOrganization", {
    orgId: organization.orgId,
    name,
    officePhone: "(512) 555-0130",
    currency: "USD",
  });
  await seedProperty(
    seed,
    organization,
    { ...organization.firstProperty, name: "Oakline Lofts" },
    {
      tenant: "3A",
      aisha: "1A",
      ben: "1B",
      chloe: "2A",
      devon: "2B",
      grace: "3B",
      omar: "4A",
      tessa: "4B",
    },
  );
  await seedProperty(
    seed,
    organization,
    { name: "Cedar Row", address: "75 Cedar Row, Austin, TX 78705" },
    { felix: "2", june: "5" },
  );
  await seedProperty(
    seed,
    organization,
    { name: "Elm Street Duplex", address: "918 Elm Street, Austin, TX 78703" },
    { ravi: "A" },
  );
}

async function seedEmptyCommunity(seed: SeedContext): Promise<void> {
  const organization = await seedApprovedOrganization(seed, "newManager", {
    name: "Willow Bend HOA",
    type: "association",
    address: "32 Willow Bend, Austin, TX 78745",
  });
  const property = { ...organization.firstProperty, name: "Willow Bend" };
  await seedProperty(seed, organization, property, { newMember: "1A" });
}

async function seedOpenApplications(seed: SeedContext): Promise<void> {
  seed.setAge({ days: 3 });
  const { orgId } = await seed.call("declinedApplicant", "submitApplication", {
    name: "Hahn Properties",
    type: "landlord",
    address: "500 Commerce Plaza, Austin, TX 78701",
  });
  seed.setAge({ days: 2 });
  await seed.call("platformAdmin", "reviewApplication", {
    orgId,
    decision: "declined",
    declineReason: "That address is an office. Please enter a property that you rent out.",
  });
  seed.setAge({ hours: 5 });
  await seed.call("pendingApplicant", "submitApplication", {
    name: "Juniper Ridge HOA",
    type: "association",
    address: "2600 Juniper Ridge, Austin, TX 78746",
  });
}

export async function seedOrganizations(seed: SeedContext): Promise<void> {
  seed.setAge({ days: 400 });
  await seedAccounts(seed);
  await Promise.all([seedMapleCourt(seed), seedOakline(seed), seedEmptyCommunity(seed)]);
  const notifications = await seed.firestore.collectionGroup("notifications").get();
  await Promise.all(notifications.docs.map(({ ref }) => ref.delete()));
  await seedOpenApplications(seed);
}
