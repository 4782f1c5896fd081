import type { AccountDocuments } from "./accounts/documents";
import type { AmenityDocuments } from "./amenities/documents";
import type { CommunityDocuments } from "./community/documents";
import type { DispatchDocuments } from "./dispatch/documents";
import type { InspectionDocuments } from "./inspections/documents";
import type { InvoiceDocuments } from "./invoices/documents";
import type { JobDocuments } from "./jobs/documents";
import type { MessageDocuments } from "./messages/documents";
import type { NotificationDocuments } from "./notifications/documents";
import type { OrganizationDocuments } from "./organizations/documents";
import type { PhotoDocuments } from "./photos/documents";
import type { ProviderDocuments } from "./providers/documents";
import type { RequestDocuments } from "./requests/documents";

/** Maps each collection id to the type of its documents. Timestamps are `Date`s and `id` is added on read. */
export type Documents = AccountDocuments &
  AmenityDocuments &
  CommunityDocuments &
  DispatchDocuments &
  InspectionDocuments &
  InvoiceDocuments &
  JobDocuments &
  MessageDocuments &
  NotificationDocuments &
  OrganizationDocuments &
  PhotoDocuments &
  ProviderDocuments &
  RequestDocuments;

export type CollectionId = keyof Documents;
