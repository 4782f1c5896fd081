import type { PayoutResult } from "@commonkeep/functions/services/paymentGateway";
import { DateTime } from "luxon";
import { backdateSeed } from "./backdateSeed";
import { INVOICE_SEEDS, type InvoiceSeed } from "./invoiceSeeds";
import type { SeedContext } from "./seedContext";
import { seedJobAtStatus } from "./seedJobAtStatus";
import { backdateByWorkingHours } from "./workingHours";

const TAX_RATE = "0.0825";

const UNSETTLED_RESULTS: Partial<Record<InvoiceSeed["outcome"], PayoutResult>> = {
  failed: { status: "failed", cause: "insufficient_funds" },
  paying: { status: "pending" },
};

function getManager({ reporter }: InvoiceSeed) {
  return reporter === "tenant" ? "landlord" : "manager";
}

async function seedConfirmedJob(seed: SeedContext, invoiceSeed: InvoiceSeed): Promise<string> {
  const { reporter, provider, title, description, rating, capAmount } = invoiceSeed;
  const { propertyName, artName } = invoiceSeed;
  const manager = getManager(invoiceSeed);
  const filer = propertyName
    ? { reporter: manager, propertyId: await seed.findId("properties", { name: propertyName }) }
    : { reporter };
  return seedJobAtStatus(seed, {
    ...filer,
    status: "confirmed",
    manager,
    provider,
    title,
    description,
    rating,
    capAmount,
    completionArtNames: artName ? [artName] : [],
  });
}

/** Returns a copy of `seed` whose gateway answers as `outcome` requires. */
function selectGateway(seed: SeedContext, outcome: InvoiceSeed["outcome"]): SeedContext {
  const result = UNSETTLED_RESULTS[outcome];
  if (!result) return seed;
  const copy = backdateSeed(seed, 0);
  copy.services.paymentGateway = { ...seed.services.paymentGateway, payout: async () => result };
  return copy;
}

/** The last step happens at the seed's clock, and the earlier ones in the three working hours before it. */
async function seedInvoice(seed: SeedContext, invoiceSeed: InvoiceSeed): Promise<void> {
  const { provider, outcome, notes, disputeReason } = invoiceSeed;
  const manager = getManager(invoiceSeed);
  const jobId = await seedConfirmedJob(backdateByWorkingHours(seed, 3), invoiceSeed);
  const lines = invoiceSeed.lines.map(([desc, qty, unitPrice]) => ({ desc, qty, unitPrice }));
  const content = { jobId, lines, taxRate: TAX_RATE, notes };
  const submission = await backdateByWorkingHours(seed, 2).call(provider, "submitInvoice", content);
  if (disputeReason) {
    const dispute = { ...submission, reason: disputeReason };
    await backdateByWorkingHours(seed, 1).call(manager, "disputeInvoice", dispute);
  }

  switch (outcome) {
    case "submitted":
    case "disputed":
      return;
    case "voided":
      return seed.call(provider, "closeJobWithoutPayment", {
        jobId,
        reason: "Covered by warranty",
      });
    case "revised": {
      const revisedLines = lines.map((line, index) =>
        index === 0 ? { ...line, qty: String(Number(line.qty) - 1) } : line,
      );
      await seed.call(provider, "submitInvoice", { ...content, lines: revisedLines });
      return;
    }
    default:
      await seed.call(manager, "approveInvoice", submission);
      if (outcome !== "approved")
        await selectGateway(seed, outcome).call(manager, "payInvoice", { invoiceId: jobId });
  }
}

function backdateByAge(seed: SeedContext, { months = 0, workingHours }: InvoiceSeed["age"]) {
  const now = DateTime.now();
  const monthSeed = backdateSeed(seed, now.diff(now.minus({ months })).as("hours"));
  return backdateByWorkingHours(monthSeed, workingHours);
}

export async function seedInvoices(seed: SeedContext): Promise<void> {
  for (const manager of ["manager", "landlord"]) {
    const { orgId } = await seed.getMembership(manager);
    await seed.call(manager, "createFundingAccount", { orgId });
  }
  for (const invoiceSeed of INVOICE_SEEDS)
    await seedInvoice(backdateByAge(seed, invoiceSeed.age), invoiceSeed);
}
