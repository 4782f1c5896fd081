import { screen } from "@testing-library/react-native";
import { createInvoiceParties } from "../factories/invoices";
import { listPayouts } from "../fakes/fakePaymentGateway";
import { enterLine } from "../screens/invoices/support";
import { renderApp, server } from "../support/renderApp";
import type { Caller } from "../support/testServer";
import { enterText, expectText, openTab, press } from "../support/userActions";

const FLOW_TIMEOUT_MS = 300_000;

/** Opens the only request, offer or job of a list. */
function openRepair() {
  return press(/^Kitchen sink leak/);
}

async function reportIssue(member: Caller) {
  await renderApp(member);
  await press(/^Report an issue/);
  await press("Kitchen", "radio");
  await enterText("What is wrong?", "The sink leaks into the cabinet whenever it drains.");
  await press("Take photo");
  await press("Send request");
  await expectText("AI diagnosis");
}

async function approveAndSendOffer(manager: Caller) {
  await renderApp(manager);
  await openRepair();
  await press("Approve");
  await press("Match");
  await enterText("Not to exceed", "150");
  await press("Send 1 offer");
  await expectText("Offer sent");
}

async function acceptAndCompleteJob(provider: Caller) {
  await renderApp(provider);
  await openRepair();
  await press("Accept job");
  await press("Schedule visit");
  await press("Right now");
  await press("Save visit time");
  await press("Start work");
  await enterText("What did you do?", "Replaced the trap washer.");
  await press("Mark complete");
  await expectText("Work completed");
}

async function confirmWork(manager: Caller) {
  await renderApp(manager);
  await openRepair();
  await press("Review the work");
  await press("Confirm work");
  await press("5 stars", "radio");
  await press("Confirm");
  await expectText("Work confirmed");
}

async function submitInvoice(provider: Caller) {
  await renderApp(provider);
  await openTab("Invoices");
  await press(/^Create invoice for/);
  await enterLine(1, "Labor", "2", "45.50");
  await enterText("Tax rate", "10");
  await press("Submit invoice");
  await expectText("Waiting for approval");
}

async function payInvoice(manager: Caller) {
  await renderApp(manager);
  await openRepair();
  await press("Review the invoice");
  await press("Approve and pay $100.10");
  await press("Pay $100.10 now");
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
