import { screen } from "@testing-library/react-native";
import { createJob } from "../../factories/maintenance";
import { createInvoice, createInvoiceParties } from "../../factories/invoices";
import { renderApp, server } from "../../support/renderApp";
import { enterText } from "../../support/userActions";

export async function enterLine(number: number, desc: string, qty: string, unitPrice: string) {
  await enterText(`Description, line ${number}`, desc);
  await enterText(`Quantity, line ${number}`, qty);
  await enterText(`Unit price, line ${number}`, unitPrice);
}

export async function expectLabel(label: string | RegExp) {
  expect(await screen.findAllByLabelText(label)).not.toHaveLength(0);
}

/** Opens the editor of a new job, by default `confirmed`, as its provider. */
export async function openEditor(jobFields?: Parameters<typeof createJob>[3]) {
  const { community, provider } = await createInvoiceParties(server);
  const { job } = await createJob(server, community, provider, {
    status: "confirmed",
    ...jobFields,
  });
  const path = `jobs/${job.id}/invoice`;
  return { provider, job, path, app: await renderApp(provider, { path }) };
}

/** Opens a new invoice as its manager or its provider. */
export async function openInvoice(
  side: "manager" | "provider",
  options?: Parameters<typeof createInvoice>[3],
) {
  const parties = await createInvoiceParties(server);
  const invoice = await createInvoice(server, parties.community, parties.provider, options);
  const app = await renderApp(parties[side], { path: `invoices/${invoice.id}` });
  return { ...parties, invoice, app };
}
