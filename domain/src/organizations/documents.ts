export const ORGANIZATION_TYPES = ["association", "landlord"] as const;
export type OrganizationType = (typeof ORGANIZATION_TYPES)[number];

export type MembershipRole = "manager" | "member";

export interface Organization {
  id: string;
  name: string;
  type: OrganizationType;
  status: "pending" | "approved" | "declined";
  declineReason: string | null;
  applicantId: string;
  applicantName: string;
  address: string;
  /** In joining order: index 0 is the "first manager". */
  managerIds: string[];
  currency: string;
  /** Set by the first invoice; `currency` cannot change afterwards. */
  hasInvoices: boolean;
  officePhone: string | null;
  afterHoursPhone: string | null;
  previousOrgId: string | null;
  createdAt: Date;
}

export interface Property {
  id: string;
  orgId: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  placeId: string;
  /** IANA zone of the coordinates. */
  timeZone: string;
  maintenanceContactId: string | null;
  selfInspectionEnabled: boolean;
  inspectionIntervalDays: number | null;
}

/** Exists only while the user belongs to an approved organization. */
export interface Membership {
  /** See `getMembershipId`. */
  id: string;
  orgId: string;
  userId: string;
  role: MembershipRole;
  displayName: string;
  /** `propertyId`, `unit` and `unitKey` are null for a manager who does not live there. */
  propertyId: string | null;
  unit: string | null;
  unitKey: string | null;
  createdAt: Date;
}

export interface OrganizationDocuments {
  organizations: Organization;
  properties: Property;
  memberships: Membership;
}

export function getMembershipId(orgId: string, userId: string): string {
  return `${orgId}_${userId}`;
}
