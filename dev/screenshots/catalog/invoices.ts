import type { Page } from "playwright-core";
import type { SeedContext } from "../../seed/seedContext";
import { seedJobAtStatus } from "../../seed/seedJobAtStatus";
import type { Screenshot } from "../types";

const LONG_TEXT =
  "Remove the corroded galvanized riser behind the kitchen wall and replace it with ¾″ PEX, including shut-off valves, fittings, insulation and disposal";

function createInvoicePath(title: string) {
  return async (seed: SeedContext) => `invoices/${await seed.findId("invoices", { title })}`;
}

function seedConfirmedJob(seed: SeedContext, title: string) {
  return seedJobAtStatus(seed, {
    status: "confirmed",
    provider: "provider",
    manager: "manager",
    reporter: "secondNeighbor",
    title,
    description: "The valve on the water heater drips into the pan.",
    capAmount: "100.00",
  });
}

function createEditorPath(title: string) {
  return async (seed: SeedContext) => `jobs/${await seedConfirmedJob(seed, title)}/invoice`;
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).first().click();
}

async function fillLine(page: Page, number: number, [desc, qty, price]: [string, string, string]) {
  await page.getByLabel(`Description, line ${number}`).fill(desc);
  await page.getByLabel(`Quantity, line ${number}`).fill(qty);
  await page.getByLabel(`Unit price, line ${number}`).fill(price);
  await page.getByLabel(`Unit price, line ${number}`).blur();
}

function createEditorInteraction(...lines: [string, string, string][]) {
  return async (page: Page) => {
    for (const [index, line] of lines.entries()) {
      if (index > 0) await pressButton(page, "Add line");
      await fillLine(page, index + 1, line);
    }
  };
}

const submittedInvoicePath = createInvoicePath("Leaking sink trap");

export const invoiceScreenshots: Screenshot[] = [
  { name: "list", login: "provider", path: "invoices" },
  { name: "list-empty", login: "newProvider", path: "invoices" },
  {
    name: "editor",
    login: "provider",
    path: createEditorPath("Water heater valve"),
    interact: createEditorInteraction(["Labor", "2", "45.50"], ["Relief valve", "1", "10.00"]),
  },
  {
    name: "editor-typed-amounts",
    login: "provider",
    path: createEditorPath("Water heater pan"),
    interact: createEditorInteraction(["Labor", "1,5", "1.234,50"], ["Pan", "1", "4.555"]),
  },
  {
    name: "editor-revision",
    login: "provider",
    path: async (seed) =>
      `jobs/${await seed.findId("invoices", { title: "Main line clearing" })}/invoice`,
  },
  {
    name: "editor-draft",
    login: "provider",
    path: async (seed) =>
      `jobs/${await seed.findId("jobs", { title: "Kitchen drain trap leak" })}/invoice`,
  },
  {
    name: "editor-long-text",
    login: "provider",
    path: createEditorPath("Kitchen riser"),
    interact: createEditorInteraction([LONG_TEXT, "1234.125", "640.99"]),
  },
  {
    name: "detail-not-charged",
    login: "secondProvider",
    path: createInvoicePath("Dishwasher hose"),
  },
  { name: "detail-disputed", login: "provider", path: createInvoicePath("Main line clearing") },
  { name: "review", login: "manager", path: submittedInvoicePath },
  {
    name: "review-confirmation",
    login: "manager",
    path: submittedInvoicePath,
    interact: (page) => pressButton(page, /^Approve and pay/),
  },
  {
    name: "review-dispute",
    login: "manager",
    path: submittedInvoicePath,
    interact: (page) => pressButton(page, "Dispute"),
  },
  { name: "review-revised", login: "manager", path: createInvoicePath("Closet door") },
  { name: "review-approved", login: "landlord", path: createInvoicePath("Window latch") },
  { name: "review-paying", login: "landlord", path: createInvoicePath("Oven igniter") },
  { name: "review-failed", login: "manager", path: createInvoicePath("Thermostat replacement") },
  { name: "review-paid", login: "manager", path: createInvoicePath("Toilet rebuild") },
  { name: "payments", login: "manager", path: "payments" },
  { name: "payments-empty", login: "newManager", path: "payments" },
  {
    name: "payments-export",
    login: "manager",
    path: "payments",
    interact: (page) => pressButton(page, "Export payments"),
  },
  { name: "totals", login: "landlord", path: "payments/totals" },
  {
    name: "totals-by-property",
    login: "landlord",
    path: "payments/totals",
    interact: (page) => page.getByRole("radio", { name: "Property" }).click(),
  },
  { name: "totals-empty", login: "newManager", path: "payments/totals" },
  {
    name: "review-long-text",
    login: "manager",
    async path(seed) {
      const { invoiceId } = await seed.call("provider", "submitInvoice", {
        jobId: await seedConfirmedJob(seed, LONG_TEXT.slice(0, 60)),
        lines: [
          { desc: LONG_TEXT, qty: "1234.125", unitPrice: "640.99" },
          { desc: '<b>=1+1</b> "café" 🚰', qty: "1", unitPrice: "0" },
        ],
        taxRate: "0.08875",
        notes: `${LONG_TEXT}.\n${LONG_TEXT}.`,
      });
      return `invoices/${invoiceId}`;
    },
  },
  // These list the invoice that `review-long-text` creates.
  { name: "list-long-text", login: "provider", path: "invoices" },
  { name: "payments-long-text", login: "manager", path: "payments" },
];
