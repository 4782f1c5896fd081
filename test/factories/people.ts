import type { Role, User } from "@commonkeep/domain/accounts/documents";
import type {
  Membership,
  Organization,
  Property,
} from "@commonkeep/domain/organizations/documents";
import { buildMembership } from "@commonkeep/domain/organizations/memberships";
import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import { getReference } from "@commonkeep/functions/core/documents";
import { FieldValue } from "firebase-admin/firestore";
import { geohashForLocation } from "geofire-common";
import { randomUUID } from "node:crypto";
import type { TestServer } from "../support/testServer";

export async function createUser(server: TestServer, role: Role, overrides: Partial<User> = {}) {
  const id = randomUUID();
  const user = {
    id,
    role,
    displayName: `Test ${role}`,
    email: `${id}@example.com`,
    phone: null,
    createdAt: new Date(),
    ...overrides,
  };
  await getReference(server.firestore, "users", user.id).set(user);
  return user;
}

export async function createProperty(
  server: TestServer,
  orgId: string,
  overrides: Partial<Property> = {},
) {
  const property = {
    id: randomUUID(),
    orgId,
    name: "Maple Court",
    address: "1200 Maple Court, Austin, TX 78704",
    // A random longitude keeps the providers of concurrent tests out of each other's reach.
    lat: 30.2672,
    lng: Math.random() * 340 - 170,
    placeId: "W1",
    timeZone: "America/Chicago",
    maintenanceContactId: null,
    selfInspectionEnabled: false,
    inspectionIntervalDays: null,
    ...overrides,
  };
  await getReference(server.firestore, "properties", property.id).set(property);
  return property;
}

async function createMembership(
  server: TestServer,
  user: User,
  fields: Pick<Membership, "orgId" | "role" | "propertyId" | "unit">,
) {
  const membership = buildMembership({
    userId: user.id,
    displayName: user.displayName,
    createdAt: new Date(),
    ...fields,
  });
  await getReference(server.firestore, "memberships", membership.id).set(membership);
}

export async function addMember(
  server: TestServer,
  property: Property,
  { unit = "4B", displayName = "Maya Chen" } = {},
) {
  const user = await createUser(server, "member", { displayName });
  await createMembership(server, user, {
    orgId: property.orgId,
    role: "member",
    propertyId: property.id,
    unit,
  });
  return { ...user, unit };
}

export async function addManager(
  server: TestServer,
  orgId: string,
  { displayName = "Sam Rivera" } = {},
) {
  const user = await createUser(server, "manager", { displayName });
  await createMembership(server, user, { orgId, role: "manager", propertyId: null, unit: null });
  await server.firestore
    .doc(`organizations/${orgId}`)
    .update({ managerIds: FieldValue.arrayUnion(user.id) });
  return user;
}

/** Creates an approved organization with one property, one manager (Dana Whitfield) and one member (Maya Chen, 4B). */
export async function createCommunity(server: TestServer, overrides: Partial<Organization> = {}) {
  const manager = await createUser(server, "manager", { displayName: "Dana Whitfield" });
  const organization: Organization = {
    id: randomUUID(),
    name: "Maple Court HOA",
    type: "association",
    status: "approved",
    declineReason: null,
    applicantId: manager.id,
    applicantName: manager.displayName,
    address: "1200 Maple Court, Austin, TX 78704",
    managerIds: [manager.id],
    currency: "USD",
    hasInvoices: false,
    officePhone: null,
    afterHoursPhone: null,
    previousOrgId: null,
    createdAt: new Date(),
    ...overrides,
  };
  const [property] = await Promise.all([
    createProperty(server, organization.id),
    getReference(server.firestore, "organizations", organization.id).set(organization),
    createMembership(server, manager, {
      orgId: organization.id,
      role: "manager",
      propertyId: null,
      unit: null,
    }),
  ]);
  return { organization, property, manager, member: await addMember(server, property) };
}

export type Community = Awaited<ReturnType<typeof createCommunity>>;

/** Creates a plumber (Luis Ortega, Ortega Plumbing) who is eligible at `location`. */
export async function createProvider(
  server: TestServer,
  location: { lat: number; lng: number },
  overrides: Partial<ProviderProfile> = {},
) {
  const user = await createUser(server, "provider", {
    displayName: overrides.displayName ?? "Luis Ortega",
  });
  const { lat, lng } = { ...location, ...overrides };
  const profile: ProviderProfile = {
    id: user.id,
    userId: user.id,
    displayName: user.displayName,
    businessName: "Ortega Plumbing",
    trades: ["plumber"],
    address: "88 Pecan Street, Austin, TX 78702",
    lat,
    lng,
    geohash: geohashForLocation([lat, lng]),
    radiusKm: 5,
    licenceNo: "M-40218",
    insuranceExpiry: "2099-12-31",
    ratingAvg: 4.5,
    ratingCount: 10,
    jobsDone: 10,
    payoutAccountId: `payout_${user.id}`,
    payoutReady: true,
    ...overrides,
  };
  await getReference(server.firestore, "providerProfiles", user.id).set(profile);
  return { ...user, profile };
}

export type Provider = Awaited<ReturnType<typeof createProvider>>;
