import type { z } from "zod";
import { accountOperations, type AccountRefusalReason } from "./accounts/operations";
import { amenityOperations, type AmenityRefusalReason } from "./amenities/operations";
import { communityOperations, type CommunityRefusalReason } from "./community/operations";
import { diagnosisOperations, type DiagnosisRefusalReason } from "./diagnosis/operations";
import { dispatchOperations, type DispatchRefusalReason } from "./dispatch/operations";
import { inspectionOperations, type InspectionRefusalReason } from "./inspections/operations";
import { invoiceOperations, type InvoiceRefusalReason } from "./invoices/operations";
import { jobOperations, type JobRefusalReason } from "./jobs/operations";
import { messageOperations, type MessageRefusalReason } from "./messages/operations";
import { notificationOperations, type NotificationRefusalReason } from "./notifications/operations";
import { organizationOperations, type OrganizationRefusalReason } from "./organizations/operations";
import { providerOperations, type ProviderRefusalReason } from "./providers/operations";
import { requestOperations, type RequestRefusalReason } from "./requests/operations";

/** Every operation of `runOperation`, as `{ input, output }` schemas. Only `input` is parsed at run time. */
export const operations = {
  ...accountOperations,
  ...amenityOperations,
  ...communityOperations,
  ...diagnosisOperations,
  ...dispatchOperations,
  ...inspectionOperations,
  ...invoiceOperations,
  ...jobOperations,
  ...messageOperations,
  ...notificationOperations,
  ...organizationOperations,
  ...providerOperations,
  ...requestOperations,
} satisfies Record<string, { input: z.ZodType; output: z.ZodType }>;

export type OperationName = keyof typeof operations;

/** What a client sends. */
export type OperationInput<Name extends OperationName> = z.input<
  (typeof operations)[Name]["input"]
>;

/** What a handler receives. */
export type ParsedInput<Name extends OperationName> = z.output<(typeof operations)[Name]["input"]>;

export type OperationOutput<Name extends OperationName> = z.output<
  (typeof operations)[Name]["output"]
>;

export type CommonRefusalReason =
  | "unauthenticated"
  | "forbidden"
  | "not_found"
  | "invalid_input"
  | "invalid_status"
  | "rate_limited"
  | "service_unavailable"
  | "service_not_configured";

/** The value of `details.reason` in a refusal. */
export type RefusalReason =
  | CommonRefusalReason
  | AccountRefusalReason
  | AmenityRefusalReason
  | CommunityRefusalReason
  | DiagnosisRefusalReason
  | DispatchRefusalReason
  | InspectionRefusalReason
  | InvoiceRefusalReason
  | JobRefusalReason
  | MessageRefusalReason
  | NotificationRefusalReason
  | OrganizationRefusalReason
  | ProviderRefusalReason
  | RequestRefusalReason;
