import type { Money } from "../common/money";
import type { Category, Trade, Urgency } from "../common/trades";
import type { Diagnosis } from "../diagnosis/documents";

/** The copy of a request that a provider may read. An offer that ends unaccepted loses it. */
export interface WorkScope {
  description: string;
  likelyCause: string;
  /** Whether the model or a manager gave `likelyCause`. */
  likelyCauseSource?: Diagnosis["source"];
  address: string;
  lat: number;
  lng: number;
  timeZone: string;
  photoKeys: string[];
  urgency: Urgency;
}

/** Labels that offers and jobs carry for their lists. */
export interface WorkLabels {
  orgId: string;
  orgName: string;
  requestId: string;
  requestNumber: number | null;
  title: string;
  category: Category;
  trade: Trade;
  providerId: string;
  providerName: string;
  businessName: string;
  currency: string;
  capAmount: Money | null;
  /** The manager's note to the provider. */
  managerNote: string | null;
  /** The manager who sent the offer. */
  dispatcherId: string;
  dispatcherName: string;
}

export interface Offer extends WorkLabels, Partial<WorkScope> {
  id: string;
  status: "sent" | "accepted" | "declined" | "expired" | "withdrawn";
  propertyId: string;
  score: number;
  /** From the provider's base to the property. */
  distanceKm: number;
  /** The ids of all offers that were sent together, this one included. */
  roundOfferIds: string[];
  /** Set on acceptance. */
  jobId: string | null;
  declineReason: string | null;
  expiresAt: Date;
  createdAt: Date;
}

/** What an organization and a provider have decided about each other. An absent document means all false. */
export interface ProviderRelation {
  /** See `getProviderRelationId`. */
  id: string;
  orgId: string;
  orgName: string;
  providerId: string;
  businessName: string;
  /** Copied from the profile when the provider becomes preferred. */
  providerName?: string;
  trades?: Trade[];
  /** One of the organization's own technicians. */
  isPreferred: boolean;
  isBlockedByOrganization: boolean;
  isBlockedByProvider: boolean;
}

/** The code with which a provider becomes one of an organization's own technicians. No client reads it. */
export interface TechnicianInvite {
  /** The organization's id. */
  id: string;
  code: string;
  createdAt: Date;
}

export interface DispatchDocuments {
  offers: Offer;
  providerRelations: ProviderRelation;
  technicianInvites: TechnicianInvite;
}

export function getProviderRelationId(orgId: string, providerId: string): string {
  return `${orgId}_${providerId}`;
}
