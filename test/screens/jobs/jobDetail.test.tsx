import type { Job } from "@commonkeep/domain/jobs/documents";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { createInvoice, createInvoiceParties } from "../../factories/invoices";
import { createJob } from "../../factories/maintenance";
import { createPhoto } from "../../factories/photos";
import { renderApp, server } from "../../support/renderApp";
import { enterText, expectText, pickDateTime, pressControl } from "../../support/userActions";

async function createJobWithParties(overrides: Partial<Job>) {
  const { community, provider, manager } = await createInvoiceParties(server);
  const { job } = await createJob(server, community, provider, overrides);
  return { provider, manager, member: community.member, job, path: `jobs/${job.id}` };
}

/** Creates a job with a cap of 100.00 whose provider has asked for 1450.00. */
async function createCapRequest() {
  const records = await createJobWithParties({ status: "in_progress", capAmount: "100.00" });
  await server.call(records.provider, "requestCapIncrease", {
    jobId: records.job.id,
    amount: "1450.00",
    reason: "It needs a new heater",
  });
  return records;
}

describe("a visit", () => {
  it("is moved by the technician, and the resident's notification opens the new time", async () => {
    const { provider, member, path } = await createJobWithParties({ status: "scheduled" });
    await renderApp(provider, { path });

    await pressControl("Move the visit");
    await pickDateTime("Date", "2099-03-10");
    await pickDateTime("Time", "14:00");
    await pressControl("Save visit time");
    await expectText("Visit time saved");

    await renderApp(member, { path: "notifications" });
    await pressControl(/Visit moved: Kitchen sink leak/);
    await expectText("Mar 10, 2099 at 2:00 PM");
  });

  it("has a time that the manager reads and cannot move", async () => {
    const visitAt = new Date("2099-03-10T19:00:00Z");
    const { manager, path } = await createJobWithParties({ status: "scheduled", visitAt });

    await renderApp(manager, { path });

    await expectText("Mar 10, 2099 at 2:00 PM");
    expect(screen.queryByRole("button", { name: "Move the visit" })).toBeNull();
  });

  it("has directions that open the platform's maps app", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    const address = "12 Elm St #4, Austin";
    const { provider, path } = await createJobWithParties({ status: "scheduled", address });
    const expectedUrl = Platform.select({
      ios: "https://maps.apple.com/?daddr=12%20Elm%20St%20%234%2C%20Austin",
      android:
        "https://www.google.com/maps/dir/?api=1&destination=12%20Elm%20St%20%234%2C%20Austin",
    });
    await renderApp(provider, { path });

    await pressControl("Directions");

    await waitFor(() => expect(openUrl).toHaveBeenLastCalledWith(expectedUrl));
  });
});

it("a manager sees the technician's completion photos", async () => {
  const completionPhotoKeys = [await createPhoto(server, { id: "technician" })];
  const { manager, path } = await createJobWithParties({
    status: "completed",
    completionPhotoKeys,
  });

  await renderApp(manager, { path });

  expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
});

it("a technician opens the chat from the job", async () => {
  const { provider, path } = await createJobWithParties({ status: "scheduled" });
  await renderApp(provider, { path });

  await pressControl("Open chat");

  expect(
    await screen.findByRole("button", { name: "View job: Kitchen sink leak" }),
  ).toBeOnTheScreen();
});

describe("a request for a higher limit", () => {
  it("is declined by the manager, and the technician reads the note", async () => {
    const { manager, provider, path } = await createCapRequest();
    await renderApp(manager, { path });

    await pressControl("Decline");
    await enterText("Note (optional)", "Repair the old one");
    await pressControl("Keep the limit");
    await expectText("Limit kept at $100.00");

    await renderApp(provider, { path });
    await expectText("Dana Whitfield: “Repair the old one”");
    await expectText("Up to $100.00");
  });

  it("is answered with another amount, which becomes the limit", async () => {
    const { manager, path } = await createCapRequest();
    await renderApp(manager, { path });

    await pressControl("Approve another amount");
    await enterText("New limit", "900");
    await pressControl("Set the new limit");

    await expectText("Up to $900.00");
  });
});

describe("the job's invoice link", () => {
  it.each([
    ["completed", "Start an invoice draft"],
    ["confirmed", "Create invoice"],
  ] as const)("opens the editor for the technician of a %s job", async (status, buttonName) => {
    const { provider, path } = await createJobWithParties({ status });
    await renderApp(provider, { path });

    await pressControl(buttonName);

    expect(await screen.findByLabelText("Description, line 1")).toBeOnTheScreen();
  });

  it.each(["manager", "provider"] as const)(
    "opens the submitted invoice for the %s",
    async (side) => {
      const parties = await createInvoiceParties(server);
      const { jobId } = await createInvoice(server, parties.community, parties.provider);
      await renderApp(parties[side], { path: `jobs/${jobId}` });

      await pressControl("View invoice");

      await expectText("Trap washer kit");
    },
  );
});
