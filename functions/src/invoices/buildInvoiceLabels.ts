import type { InvoiceLabels } from "@commonkeep/domain/invoices/documents";
import type { Job } from "@commonkeep/domain/jobs/documents";
import type { Organization } from "@commonkeep/domain/organizations/documents";
import type { ProviderProfile } from "@commonkeep/domain/providers/documents";

export function buildInvoiceLabels(
  job: Job,
  organization: Organization,
  profile: ProviderProfile,
): InvoiceLabels {
  return {
    jobId: job.id,
    requestId: job.requestId,
    requestNumber: job.requestNumber,
    title: job.title,
    category: job.category,
    orgId: organization.id,
    orgName: organization.name,
    orgAddress: organization.address,
    propertyId: job.propertyId,
    propertyName: job.propertyName,
    unit: job.unit,
    timeZone: job.timeZone,
    providerId: profile.id,
    providerName: profile.displayName,
    businessName: profile.businessName,
    businessAddress: profile.address,
    licenceNo: profile.licenceNo,
    currency: job.currency,
  };
}
