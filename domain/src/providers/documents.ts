import type { Trade } from "../common/trades";

export interface ProviderProfile {
  /** The provider's uid. */
  id: string;
  userId: string;
  displayName: string;
  businessName: string;
  trades: Trade[];
  address: string;
  lat: number;
  lng: number;
  /** `geohashForLocation([lat, lng])` of geofire-common. */
  geohash: string;
  /** IANA zone of the base address. */
  timeZone?: string;
  radiusKm: number;
  licenceNo: string;
  /** `yyyy-mm-dd`; valid through that date in the property's time zone. */
  insuranceExpiry: string;
  /** The id of the last insurance reminder that was sent. */
  insuranceReminderId?: string;
  ratingAvg: number;
  ratingCount: number;
  jobsDone: number;
  payoutAccountId: string | null;
  payoutReady: boolean;
}

export interface ProviderDocuments {
  providerProfiles: ProviderProfile;
}
