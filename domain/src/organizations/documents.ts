export const ORGANIZATION_TYPES = ["association", "landlord"] as const;
export type OrganizationType = (typeof ORGANIZATION_TYPES)[number];

export const MEMBERSHIP_ROLES = ["manager", "member"] as const;
export type MembershipRole = (typeof MEMBERSHIP_ROLES)[number];

/** Only currencies with two decimal places, which the invoice arithmetic assumes. */
export const CURRENCIES = ["USD", "CAD", "MXN", "EUR", "GBP", "AUD", "NZD"] as const;

/** One street-level point. */
export interface ResolvedAddress {
  placeId: string;
  /** The geocoder's spelling, which resolves to the same point again. */
  address: string;
  lat: number;
  lng: number;
  /** IANA zone of the coordinates. */
  timeZone: string;
}

export interface Organization {
  id: string;
  name: string;
  type: OrganizationType;
  status: "pending" | "approved" | "declined";
  declineReason: string | null;
  /** Grants read access, so it becomes null when the applicant's membership ends. */
  applicantId: string | null;
  applicantName: string;
  /** For the platform admin. Approval deletes it, because residents can read this document. */
  applicantEmail?: string;
  address: string;
  /** The property that was created with the application. A decline deletes that property. */
  firstPropertyId?: string;
  reviewedAt?: Date;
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

export interface Property extends ResolvedAddress {
  id: string;
  orgId: string;
  name: string;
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
  /** Orders a property's people by unit (2A before 10A), then by name. */
  sortKey: string;
  /** Prefixes of the name and the unit. */
  searchTokens: string[];
  createdAt: Date;
}

export interface InviteCode {
  /** The normalized code. */
  id: string;
  orgId: string;
  role: MembershipRole;
  /** Always set for the role `member`. */
  propertyId: string | null;
  /** Only a manager's code becomes `used`. */
  status: "active" | "used" | "revoked";
  createdById: string;
  usedById: string | null;
  /** Null for the role `member`. */
  expiresAt: Date | null;
  createdAt: Date;
}

export interface OrganizationDocuments {
  organizations: Organization;
  properties: Property;
  memberships: Membership;
  inviteCodes: InviteCode;
}

export function getMembershipId(orgId: string, userId: string): string {
  return `${orgId}_${userId}`;
}
