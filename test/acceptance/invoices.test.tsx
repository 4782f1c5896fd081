import { screen } from "@testing-library/react-native";
import { listPayouts, setGatewayMode } from "../fakes/fakePaymentGateway";
import { enterLine, expectLabel, openEditor, openInvoice } from "../screens/invoices/support";
import { server } from "../support/renderApp";
import { enterText, expectText, pressControl } from "../support/userActions";

it("7. Invoice totals: 2 × 45.50 and 1 × 10.00 at 10% tax give 101.00, 10.10 and 111.10", async () => {
  const { job } = await openEditor();

  await enterLine(1, "Labor", "2", "45.50");
  await pressControl("Add line");
  await enterLine(2, "Trap washer kit", "1", "10.00");
  await enterText("Tax rate", "10");

  await expectLabel("Subtotal, $101.00");
  await expectLabel("Tax 10%, $10.10");
  await expectLabel("Total, $111.10");
  await pressControl("Submit invoice");
  await expectText("Waiting for approval");
  expect(await server.read("invoices", job.id)).toMatchObject({
    subtotal: "101.00",
    tax: "10.10",
    total: "111.10",
  });
});

it("8. Payment failure: a refused payment fails the invoice, offers a retry and leaves the job invoiced", async () => {
  const { invoice, orgId } = await openInvoice("manager", { status: "approved" });
  await setGatewayMode(server.firestore, orgId, "reject");

  await pressControl("Pay $111.10");
  await pressControl("Pay $111.10 now");

  expect(await screen.findByRole("button", { name: "Retry payment" })).toBeEnabled();
  await expectText(/doesn't have enough money/);
  expect(await server.read("invoices", invoice.id)).toMatchObject({ status: "failed" });
  expect(await server.read("jobs", invoice.jobId)).toMatchObject({ status: "invoiced" });
  expect(await listPayouts(server.firestore, invoice.id)).toEqual([]);
});
