import { fireEvent, screen } from "@testing-library/react-native";
import { createInvoice, createInvoiceParties, DISPUTE_REASON } from "../../factories/invoices";
import { createJob } from "../../factories/maintenance";
import { renderApp, server } from "../../support/renderApp";
import { enterText, expectNoText, expectText, pressControl } from "../../support/userActions";
import { enterLine, expectLabel, openEditor, openInvoice } from "./support";

describe("the editor", () => {
  it("shows how a provider's typed amounts were read", async () => {
    await openEditor();

    await enterLine(1, "Water heater", "1,5", "1.234,50");

    await expectText("Read as 1.5 × $1,234.50");
    await expectLabel("Total, $1,851.75");
  });

  it("names the problem with a price and submits nothing", async () => {
    const { job } = await openEditor();
    await enterLine(1, "Labor", "1", "4.555");

    await pressControl("Submit invoice");

    await expectText("Check the fields marked in red.");
    await expectText("Use at most 2 decimal places.");
    expect(await server.read("invoices", job.id)).toBeUndefined();
  });

  it("warns a provider whose total is over the cap", async () => {
    await openEditor({ capAmount: "100.00" });

    await enterLine(1, "Labor", "1", "111.10");

    await expectText("$11.10 over the $100.00 limit");
  });

  it("keeps a draft for completed work across a restart, and cannot submit it yet", async () => {
    const { provider, path } = await openEditor({ status: "completed" });
    await enterLine(1, "Labor", "2", "45.50");
    await expectText(/Draft saved/);

    await renderApp(provider, { path });

    await expectLabel("Total, $91.00");
    expect(screen.getByRole("button", { name: "Submit invoice" })).toBeDisabled();
  });

  it("keeps what a provider typed offline when the network returns", async () => {
    const { community, provider } = await createInvoiceParties(server);
    await createJob(server, community, provider, { status: "confirmed" });
    await renderApp(provider, { path: "invoices" });
    await expectText("Ready to invoice");
    const app = await renderApp(provider, { path: "invoices", isOffline: true });
    await pressControl("Create invoice for Kitchen sink leak");
    await enterLine(1, "Labor", "2", "45.50");

    await app.setOffline(false);

    await screen.findByRole("button", { name: "Submit invoice", disabled: false });
    await expectLabel("Total, $91.00");
  });

  it("keeps a removed line out of the draft", async () => {
    const { provider, path } = await openEditor();
    await enterLine(1, "Labor", "2", "45.50");
    await pressControl("Add line");
    await enterLine(2, "Washer", "1", "10");
    await pressControl("Remove line 1");
    await expectLabel("Total, $10.00");

    await renderApp(provider, { path });

    await expectLabel("Total, $10.00");
  });

  it("drops a line that a provider added and left blank", async () => {
    const { job } = await openEditor();
    await enterLine(1, "Labor", "2", "45.50");
    await pressControl("Add line");

    await pressControl("Submit invoice");

    await expectText("Waiting for approval");
    expect((await server.read("invoices", job.id)).lines).toHaveLength(1);
  });

  it("stores one invoice when a provider taps Submit three times", async () => {
    const { job } = await openEditor();
    await enterLine(1, "Labor", "2", "45.50");

    const button = screen.getByRole("button", { name: "Submit invoice" });
    [1, 2, 3].forEach(() => fireEvent.press(button));

    await expectText("Waiting for approval");
    expect((await server.read("invoices", job.id)).history).toHaveLength(1);
  });

  it("submits a provider's notes, trimmed", async () => {
    const { job } = await openEditor();
    await enterLine(1, "Valve", "1", "45.50");
    await enterText("Notes", "  One-year warranty. ");

    await pressControl("Submit invoice");

    await expectText("Waiting for approval");
    expect((await server.read("invoices", job.id)).notes).toBe("One-year warranty.");
  });

  it("submits the receipt that a provider attached", async () => {
    const { job } = await openEditor();
    await enterLine(1, "Valve", "1", "45.50");
    await pressControl("Take photo");
    await expectText("1 of 8");

    await pressControl("Submit invoice");

    await expectText("Waiting for approval");
    expect((await server.read("invoices", job.id)).receiptPhotoKeys).toHaveLength(1);
  });

  it("lets a provider close free work without payment", async () => {
    const { job } = await openEditor();

    await pressControl("Close job without payment");
    await pressControl("Covered by warranty");
    await pressControl("Close the job");

    await expectText("This job is closed");
    expect(await server.read("requests", job.requestId)).toMatchObject({ status: "closed" });
  });
});

it("a provider invoices a ready job with a recent line and the last tax rate", async () => {
  const { community, provider } = await createInvoiceParties(server);
  await createInvoice(server, community, provider);
  await createJob(server, community, provider, { status: "confirmed", title: "Shower drain" });
  await renderApp(provider, { path: "invoices" });

  await pressControl("Create invoice for Shower drain");
  await pressControl("Trap washer kit");

  await expectLabel("Total, $11.00");
});

it("a provider sees what was paid this month and what is waiting", async () => {
  const { community, provider } = await createInvoiceParties(server);
  const job = { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
  await createInvoice(server, community, provider, { status: "paid", job });
  await createInvoice(server, community, provider, { status: "paid", job });
  await createInvoice(server, community, provider, { taxRate: "0" });
  await createInvoice(server, community, provider, { taxRate: "0", status: "disputed" });

  await renderApp(provider, { path: "invoices" });

  await expectText("$222.20");
  await expectText("$202.00");
});

it("a provider's Open filter leaves out paid invoices", async () => {
  const { community, provider } = await createInvoiceParties(server);
  await createInvoice(server, community, provider, { status: "paid", job: { title: "Old leak" } });
  await createInvoice(server, community, provider, { job: { title: "New leak" } });
  await renderApp(provider, { path: "invoices" });
  await expectText("Old leak");

  await pressControl("Open", "radio");

  await expectText("New leak");
  await expectNoText("Old leak");
});

it("a provider revises a disputed invoice and sees the earlier total beside the new one", async () => {
  await openInvoice("provider", { status: "disputed" });
  await expectText(DISPUTE_REASON);

  await pressControl("Revise invoice");
  await enterText("Quantity, line 1", "1");
  await pressControl("Submit revised invoice");

  await expectText("Waiting for approval");
  await expectText("Earlier total $111.10");
  await expectLabel("Total, $61.05");
});

it("a provider sees a line's text unchanged", async () => {
  const desc = '<b>=1+1</b> "café" 🚰 {{name}}';

  await openInvoice("provider", { lines: [{ desc, qty: "1", unitPrice: "10.00" }] });

  await expectText(desc);
});
