import { DateTime } from "luxon";
import { FAKE_SERVICES_PATH, type FakeServiceModes } from "../settings";
import { backdateSeed } from "./backdateSeed";
import { INVOICE_SEEDS, type InvoiceSeed } from "./invoiceSeeds";
import type { SeedContext } from "./seedContext";
import { seedJobAtStatus } from "./seedJobAtStatus";

const TAX_RATE = "0.0825";
const GATEWAY_MODES = { paid: "ok", failed: "reject", paying: "timeout" } as const;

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

async function payInGatewayMode(
  seed: SeedContext,
  manager: string,
  invoiceId: string,
  paymentGateway: FakeServiceModes["paymentGateway"],
): Promise<void> {
  const settings = seed.firestore.doc(FAKE_SERVICES_PATH);
  if (paymentGateway !== "ok") await settings.set({ paymentGateway });
  await seed.call(manager, "payInvoice", { invoiceId });
  if (paymentGateway !== "ok") await settings.delete();
}

/** The last step happens at the seed's clock, and the earlier ones in the three hours before it. */
async function seedInvoice(seed: SeedContext, invoiceSeed: InvoiceSeed): Promise<void> {
  const { provider, outcome, notes, disputeReason } = invoiceSeed;
  const manager = getManager(invoiceSeed);
  const jobId = await seedConfirmedJob(backdateSeed(seed, 3), invoiceSeed);
  const lines = invoiceSeed.lines.map(([desc, qty, unitPrice]) => ({ desc, qty, unitPrice }));
  const content = { jobId, lines, taxRate: TAX_RATE, notes };
  const submission = await backdateSeed(seed, 2).call(provider, "submitInvoice", content);
  if (disputeReason) {
    const dispute = { ...submission, reason: disputeReason };
    await backdateSeed(seed, 1).call(manager, "disputeInvoice", dispute);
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
        await payInGatewayMode(seed, manager, jobId, GATEWAY_MODES[outcome]);
  }
}

export async function seedInvoices(seed: SeedContext): Promise<void> {
  for (const manager of ["manager", "landlord"]) {
    const { orgId } = await seed.getMembership(manager);
    await seed.call(manager, "createFundingAccount", { orgId });
  }
  const now = DateTime.now();
  for (const invoiceSeed of INVOICE_SEEDS) {
    const ageHours = now.diff(now.minus(invoiceSeed.age)).as("hours");
    await seedInvoice(backdateSeed(seed, ageHours), invoiceSeed);
  }
}
