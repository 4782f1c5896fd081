import { renderInvoiceHtml } from "@commonkeep/domain/invoices/renderInvoiceHtml";
import { describe, expect, it } from "vitest";
import { expectRefusal } from "../support";
import { setUpInvoicing } from "./support";

const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };

describe("a manager's CSV export", () => {
  it("holds the invoices paid in the range, by the date at the property", async () => {
    const { server, manager, orgId, addInvoice } = await setUpInvoicing();
    for (const time of ["2027-01-01T05:59Z", "2027-01-01T06:00Z", "2027-02-01T05:59Z"]) {
      server.setTime(time);
      await addInvoice({ status: "paid" });
    }
    await addInvoice({ status: "failed" });

    const { csv } = await server.call(manager, "exportPayments", { orgId, ...JANUARY });

    expect(csv.match(/^\d{4}-\d\d-\d\d/gm)).toEqual(["2027-01-01", "2027-01-31"]);
  });

  it("adds up to the monthly total that the app shows", async () => {
    const { server, manager, orgId, addInvoice, readTotals } = await setUpInvoicing();
    server.setTime("2027-01-15T18:00Z");
    await addInvoice({ status: "paid" });
    await addInvoice({ status: "paid", taxRate: "0.0825" });

    const result = await server.call(manager, "exportPayments", { orgId, ...JANUARY });

    expect(result).toMatchObject({ invoiceCount: 2, total: "220.43" });
    expect(await readTotals("2027-01")).toMatchObject(Array(2).fill({ totalCents: 22_043 }));
  });

  it("quotes users' text and makes a formula inert", async () => {
    const { server, manager, orgId, addInvoice } = await setUpInvoicing();
    server.setTime("2027-01-15T18:00Z");
    const { paymentId } = await addInvoice({
      status: "paid",
      job: { title: "=1+1", propertyName: "Line\nbreak" },
      lines: [{ desc: '<b>3" pipe, café 🚰', qty: "1", unitPrice: "10.00" }],
    });

    const { csv } = await server.call(manager, "exportPayments", { orgId, ...JANUARY });

    expect(csv.split("\r\n")).toEqual([
      "\ufeffPaid on,Invoice,Technician,Property,Unit,Request,Job,Line items,Subtotal,Tax,Total,Currency,Approved by,Payment reference",
      `2027-01-15,0001,Ortega Plumbing,"Line\nbreak",4B,1042,'=1+1,"<b>3"" pipe, café 🚰",10.00,1.00,11.00,USD,Dana Whitfield,${paymentId}`,
      "",
    ]);
  });

  it("is refused for a range that ends before it starts", async () => {
    const { server, manager, orgId } = await setUpInvoicing();
    const input = { orgId, startDate: "2027-02-01", endDate: "2027-01-31" };

    await expectRefusal(server.call(manager, "exportPayments", input), "invalid_input");
  });
});

describe("the printed invoice", () => {
  it("is marked paid, with the reference, once it is paid", async () => {
    const { addInvoice } = await setUpInvoicing();
    const invoice = await addInvoice({ status: "paid" });

    const html = renderInvoiceHtml(invoice);

    expect(html).toContain(">PAID<");
    expect(html).toContain(invoice.paymentId);
  });

  it("is not marked paid while the outcome is unknown", async () => {
    const { addInvoice } = await setUpInvoicing();

    expect(renderInvoiceHtml(await addInvoice({ status: "paying" }))).not.toContain(">PAID<");
  });

  it("escapes markup in every text of a user", async () => {
    const { addInvoice } = await setUpInvoicing();
    const text = "<b>café 🚰";
    const fieldNames =
      "title notes unit propertyName orgName orgAddress businessName businessAddress providerName licenceNo";
    const texts = Object.fromEntries(fieldNames.split(" ").map((name) => [name, text]));
    const invoice = await addInvoice({ lines: [{ desc: text, qty: "1", unitPrice: "10.00" }] });

    const html = renderInvoiceHtml({ ...invoice, ...texts });

    expect(html).not.toContain("<b>");
    expect(html.match(/&lt;b&gt;café 🚰/g)).toHaveLength(11);
  });
});
