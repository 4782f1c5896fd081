import { screen, waitFor } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";
import { createInvoice, createInvoiceParties, INVOICE_CONTENT } from "../../factories/invoices";
import { createCommunity, createProperty, createProvider } from "../../factories/people";
import { FAKE_ONBOARDING_URL, listPayouts, setGatewayMode } from "../../fakes/fakePaymentGateway";
import { renderApp, server } from "../../support/renderApp";
import {
  enterText,
  expectNoText,
  expectText,
  pickDateTime,
  pressControl,
} from "../../support/userActions";
import { expectLabel, openInvoice } from "./support";

const OVERRUN_SWITCH = "I approve the extra amount";

describe("invoice review", () => {
  it("confirms the payee and the funding account, and then shows the payment's reference", async () => {
    const { invoice } = await openInvoice("manager");

    await pressControl("Approve and pay $111.10");
    await expectText("To Ortega Plumbing");
    await expectText("Operating account");
    await pressControl("Pay $111.10 now");

    await expectText(/^Paid on /);
    const [payout] = await listPayouts(server.firestore, invoice.id);
    await expectText(`Reference ${payout.paymentId}`);
  });

  it("lets a manager pay over the cap only after approving the extra amount", async () => {
    await openInvoice("manager", { job: { capAmount: "100.00" } });
    await pressControl("Approve and pay $111.10");
    await expectText("Operating account");
    expect(screen.getByRole("button", { name: "Pay $111.10 now" })).toBeDisabled();

    await pressControl(OVERRUN_SWITCH, "switch");
    await pressControl("Pay $111.10 now");

    await expectText("Dana Whitfield approved the extra amount.");
  });

  it("drops a manager's overrun approval when a new revision arrives", async () => {
    const { invoice, manager, provider } = await openInvoice("manager", {
      job: { capAmount: "100.00" },
    });
    await pressControl(OVERRUN_SWITCH, "switch");

    const dispute = { invoiceId: invoice.id, revision: 1, reason: "The tax is wrong" };
    await server.call(manager, "disputeInvoice", dispute);
    const revision = { ...INVOICE_CONTENT, jobId: invoice.id, taxRate: "0.2" };
    await server.call(provider, "submitInvoice", revision);

    await expectText("Earlier total $111.10");
    expect(screen.getByRole("switch", { name: OVERRUN_SWITCH })).not.toBeChecked();
  });

  it("sends a manager's dispute with its reason", async () => {
    const { invoice } = await openInvoice("manager");

    await pressControl("Dispute");
    await enterText("Reason", "We agreed on one hour.");
    await pressControl("Send dispute");

    await expectText("Waiting for Ortega Plumbing to send a revised invoice.");
    expect(await server.read("invoices", invoice.id)).toMatchObject({
      disputeReason: "We agreed on one hour.",
    });
  });

  it("refuses a dispute whose reason is under 5 characters", async () => {
    await openInvoice("manager");

    await pressControl("Dispute");
    await enterText("Reason", " No.  ");
    await pressControl("Send dispute");

    await expectText(/at least 5 characters/);
  });

  it("lets a manager close a disputed invoice without payment", async () => {
    await openInvoice("manager", { status: "disputed" });

    await pressControl("Close job without payment");
    await pressControl("We couldn't agree on the amount");
    await pressControl("Close the job");

    await expectText("Closed without payment by Dana Whitfield");
  });

  it("pays a failed invoice when a manager retries", async () => {
    await openInvoice("manager", { status: "failed" });

    await pressControl("Retry payment");

    await expectText(/^Paid on /);
  });

  it("resolves an unconfirmed payment when a manager checks its status", async () => {
    await openInvoice("manager", { status: "paying" });
    await expectText("Waiting for the bank to confirm");

    await pressControl("Check payment status");

    await expectText(/^Paid on /);
  });

  it("disables paying while offline", async () => {
    const { app } = await openInvoice("manager");
    await expectText("Waiting for your approval");

    await app.setOffline(true);

    expect(screen.getByRole("button", { name: "Approve and pay $111.10" })).toBeDisabled();
  });

  it("shares a paid invoice as a PDF that is marked paid", async () => {
    const { app } = await openInvoice("manager", { status: "paid" });

    await pressControl("Share as PDF");

    expect(app.services.documentSharing.sharePdf).toHaveBeenCalledWith(
      "Invoice 0001 Ortega Plumbing.pdf",
      expect.stringContaining(">PAID<"),
    );
  });

  it("opens the job's chat", async () => {
    await openInvoice("manager");

    await pressControl(/^Message Luis Ortega/);

    expect(await screen.findByRole("button", { name: "Add a photo" })).toBeOnTheScreen();
  });
});

describe("Payments", () => {
  it("refreshes the funding account when a manager returns from the gateway's page", async () => {
    const { manager, organization } = await createCommunity(server);
    await setGatewayMode(server.firestore, organization.id, "onboarding");
    await renderApp(manager, { path: "payments" });
    await expectText("Add the account you pay from");
    const addListener = jest.spyOn(AppState, "addEventListener");
    addListener.mockClear();

    await pressControl("Set up funding account");
    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(FAKE_ONBOARDING_URL));
    await expectText("Your funding account isn't ready yet");
    await setGatewayMode(server.firestore, organization.id, "ok");
    addListener.mock.calls.forEach(([type, listener]) => type === "change" && listener("active"));

    await expectText("Operating account");
  });

  it("leaves an invoice that was closed without payment out of Waiting", async () => {
    const { community, provider, manager } = await createInvoiceParties(server);
    await createInvoice(server, community, provider, { job: { title: "Open leak" } });
    const { jobId } = await createInvoice(server, community, provider, {
      status: "disputed",
      job: { title: "Free visit" },
    });
    await server.call(provider, "closeJobWithoutPayment", { jobId, reason: "No charge" });

    await renderApp(manager, { path: "payments" });

    await expectText("Waiting (1)");
    await expectLabel(/Not paid yet, \$111\.10/);
    await expectText("Open leak");
    await expectNoText("Free visit");
  });

  it("totals a manager's payments by property and by technician", async () => {
    const { community, provider, manager, orgId } = await createInvoiceParties(server);
    const property = await createProperty(server, orgId, { name: "Cedar Row" });
    const otherProvider = await createProvider(server, property, { businessName: "Eze Electric" });
    const job = { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
    await createInvoice(server, community, provider, { status: "paid", job });
    await createInvoice(server, community, otherProvider, { status: "paid", job });
    await createInvoice(server, { ...community, property }, otherProvider, { status: "paid", job });
    await renderApp(manager, { path: "payments" });

    await pressControl(/^Paid in .*\$333\.30/);

    await pressControl("Property", "radio");
    await expectLabel("Maple Court, $222.20, 2 invoices");
    await pressControl("Technician", "radio");
    await expectLabel("Ortega Plumbing, $111.10, 1 invoice");
  });

  it("opens one month's totals by property", async () => {
    const { community, provider, manager } = await createInvoiceParties(server);
    const job = { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
    await createInvoice(server, community, provider, { status: "paid", job });
    await renderApp(manager, { path: "payments/totals" });

    await pressControl(/^\w+ \d{4}, \$111\.10, 1 invoice$/);

    await expectLabel("Maple Court, $111.10, 1 invoice");
  });

  it("shares a CSV for the dates that a manager picks", async () => {
    const { community, provider, manager } = await createInvoiceParties(server);
    const { paidDate } = await createInvoice(server, community, provider, { status: "paid" });
    const { services } = await renderApp(manager, { path: "payments" });

    await pressControl("Export payments");
    await pickDateTime("From", paidDate);
    await pickDateTime("Through", paidDate);
    await pressControl("Share CSV");

    await waitFor(() =>
      expect(services.documentSharing.shareCsv).toHaveBeenCalledWith(
        `Payments ${paidDate} to ${paidDate}.csv`,
        expect.stringContaining("101.00,10.10,111.10,USD"),
      ),
    );
  });

  it("says so instead of sharing an empty CSV", async () => {
    await renderApp((await createCommunity(server)).manager, { path: "payments" });

    await pressControl("Export payments");
    await pressControl("Share CSV");

    await expectText("Nothing was paid on these dates");
  });
});
