import type { ResolvedAddress } from "@commonkeep/domain/organizations/documents";

export interface Geocoder {
  /** Returns the distinct street-level points that `address` may mean. An outage rejects; it never yields none. */
  findMatches(address: string): Promise<ResolvedAddress[]>;
}
