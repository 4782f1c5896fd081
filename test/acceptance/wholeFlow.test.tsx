import { screen } from "@testing-library/react-native";
import { createInvoiceParties } from "../factories/invoices";
import { listPayouts } from "../fakes/fakePaymentGateway";
import { enterLine } from "../screens/invoices/support";
import { renderApp, server } from "../support/renderApp";
import type { Caller } from "../support/testServer";
import { enterText, expectText, openTab, pressControl } from "../support/userActions";

const FLOW_TIMEOUT_MS = 300_000;

/** Opens the only request, offer or job of a list. */
function openRepair() {
  return pressControl(/^Kitchen sink leak/);
}

async function reportIssue(member: Caller) {
  await renderApp(member);
  await pressControl(/^Report an issue/);
  await pressControl("Kitchen", "radio");
  await enterText("What is wrong?", "The sink leaks into the cabinet whenever it drains.");
  await pressControl("Take photo");
  await pressControl("Send request");
  await expectText("AI diagnosis");
}

async function approveAndSendOffer(manager: Caller) {
  await renderApp(manager);
  await openRepair();
  await pressControl("Approve");
  await pressControl("Match");
  await enterText("Not to exceed", "150");
  await pressControl("Send 1 offer");
  await expectText("Offer sent");
}

async function acceptAndCompleteJob(provider: Caller) {
  await renderApp(provider);
  await openRepair();
  await pressControl("Accept job");
  await pressControl("Schedule visit");
  await pressControl("Right now");
  await pressControl("Save visit time");
  await pressControl("Start work");
  await enterText("What did you do?", "Replaced the trap washer.");
  await pressControl("Mark complete");
  await expectText("Work completed");
}

async function confirmWork(manager: Caller) {
  await renderApp(manager);
  await openRepair();
  await pressControl("Review the work");
  await pressControl("Confirm work");
  await pressControl("5 stars", "radio");
  await pressControl("Confirm");
  await expectText("Work confirmed");
}

async function submitInvoice(provider: Caller) {
  await renderApp(provider);
  await openTab("Invoices");
  await pressControl(/^Create invoice for/);
  await enterLine(1, "Labor", "2", "45.50");
  await enterText("Tax rate", "10");
  await pressControl("Submit invoice");
  await expectText("Waiting for approval");
}

async function payInvoice(manager: Caller) {
  await renderApp(manager);
  await openRepair();
  await pressControl("Review the invoice");
  await pressControl("Approve and pay $100.10");
  await pressControl("Pay $100.10 now");
  await expectText(/^Paid on /);
}

async function openFixedRequest(member: Caller) {
  await renderApp(member);
  await openTab("Requests");
  await openRepair();
  await expectText("Confirmed as fixed");
}

it(
  "a member's request goes through the manager's and the provider's screens to paid and closed",
  async () => {
    const { community, manager, provider, orgId } = await createInvoiceParties(server);

    await reportIssue(community.member);
    await approveAndSendOffer(manager);
    await acceptAndCompleteJob(provider);
    await confirmWork(manager);
    await submitInvoice(provider);
    await payInvoice(manager);
    await openFixedRequest(community.member);

    const requests = await server.firestore
      .collection("requests")
      .where("orgId", "==", orgId)
      .get();
    const [request] = requests.docs.map((document) => document.data());
    expect(request.status).toBe("closed");
    expect(await server.read("jobs", request.job.id)).toMatchObject({ status: "paid" });
    expect(await listPayouts(server.firestore, request.job.id)).toMatchObject([
      { amount: "100.10" },
    ]);
    expect(screen.queryAllByText(/\$\d/)).toEqual([]);
  },
  FLOW_TIMEOUT_MS,
);
