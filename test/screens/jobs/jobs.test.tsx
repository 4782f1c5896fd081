import type { Job } from "@commonkeep/domain/jobs/documents";
import { screen, waitFor } from "@testing-library/react-native";
import { DateTime } from "luxon";
import { Linking } from "react-native";
import { createJob } from "../../factories/maintenance";
import { createCommunity, createProvider } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import {
  enterText,
  expectNoText,
  expectText,
  pickDateTime,
  pressControl,
} from "../../support/userActions";

async function setUpJob(overrides: Partial<Job> = {}) {
  const community = await createCommunity(server);
  const provider = await createProvider(server, community.property);
  const { job } = await createJob(server, community, provider, overrides);
  return {
    ...community,
    community,
    provider,
    job,
    jobLink: { path: `jobs/${job.id}` },
    requestLink: { path: `requests/${job.requestId}` },
    readJob: () => server.read("jobs", job.id),
  };
}

function setPhone(user: { id: string }, phone: string) {
  return server.firestore.doc(`users/${user.id}`).update({ phone });
}

async function expectCall(buttonName: string, url: string) {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await pressControl(buttonName);
  await waitFor(() => expect(openUrl).toHaveBeenLastCalledWith(url));
}

describe("a technician", () => {
  it("finds each job under Upcoming, To invoice or Done", async () => {
    const { community, provider } = await setUpJob({ title: "Running toilet" });
    await createJob(server, community, provider, {
      title: "Second visit",
      status: "completed",
      isRevisitOpen: true,
    });
    await createJob(server, community, provider, { title: "New faucet", status: "confirmed" });
    const { job } = await createJob(server, community, provider, { title: "Garden spigot" });
    await server.call(provider, "cancelJob", { jobId: job.id, reason: "My van broke down" });
    const listTitles = () =>
      screen
        .queryAllByText(/^(Running toilet|Second visit|New faucet|Garden spigot)$/)
        .map((title) => title.props.children);
    await renderApp(provider, { path: "jobs" });

    await waitFor(() => expect(listTitles()).toEqual(["Running toilet", "Second visit"]));
    await pressControl("To invoice", "radio");
    await waitFor(() => expect(listTitles()).toEqual(["New faucet"]));
    await pressControl("Done", "radio");
    await waitFor(() => expect(listTitles()).toEqual(["Garden spigot"]));
  });

  it("schedules a visit in the property's time zone", async () => {
    const { provider, jobLink, readJob } = await setUpJob({ timeZone: "Pacific/Honolulu" });
    const date = DateTime.now().plus({ days: 5 }).toISODate();
    await renderApp(provider, jobLink);

    await pressControl("Schedule visit");
    await pickDateTime("Date", date);
    await pickDateTime("Time", "09:30");
    await pressControl("Save visit time");

    await expectText("Visit scheduled");
    expect((await readJob()).visitAt.toISOString()).toBe(`${date}T19:30:00.000Z`);
  });

  it("schedules a visit for tomorrow at 10 AM with two taps", async () => {
    const { provider, jobLink } = await setUpJob();
    await renderApp(provider, jobLink);

    await pressControl("Schedule visit");
    await pressControl("Tomorrow", "radio");
    await pressControl("10:00 AM", "radio");
    await pressControl("Save visit time");

    await expectText("Tomorrow at 10:00 AM");
  });

  it("starts the work and completes it with a photo and notes", async () => {
    const { provider, jobLink, readJob } = await setUpJob({ status: "scheduled" });
    await renderApp(provider, jobLink);

    await pressControl("Start work");
    await pressControl("Take photo");
    await expectText("1 of 8");
    await enterText("What did you do?", "Replaced the trap washer.");
    await pressControl("Mark complete");

    await screen.findByRole("button", { name: "Start an invoice draft" });
    expect(await readJob()).toMatchObject({
      status: "completed",
      completionNotes: "Replaced the trap washer.",
      completionPhotoKeys: [expect.any(String)],
    });
  });

  it("is told at the notes that the resident reads them", async () => {
    const { provider, jobLink } = await setUpJob({ status: "in_progress" });

    await renderApp(provider, jobLink);

    await expectText("The manager and the resident both read this. Keep prices for the invoice.");
  });

  it("is asked before a chosen visit time is discarded", async () => {
    const { provider, jobLink } = await setUpJob();
    await renderApp(provider, jobLink);
    await pressControl("Schedule visit");
    await pickDateTime("Time", "09:30");

    await pressControl("Close");

    await expectText("Discard your changes?");
  });

  it("is asked before completing a job without photos or notes", async () => {
    const { provider, jobLink, readJob } = await setUpJob({ status: "in_progress" });
    await renderApp(provider, jobLink);

    await pressControl("Mark complete");

    await expectText("Complete without photos or notes?");
    expect((await readJob()).status).toBe("in_progress");
  });

  it("finds the completion notes again after a restart", async () => {
    const { provider, jobLink } = await setUpJob({ status: "in_progress" });
    await renderApp(provider, jobLink);
    await enterText("What did you do?", "Half done");

    await renderApp(provider, jobLink);

    expect(await screen.findByDisplayValue("Half done")).toBeOnTheScreen();
  });

  it("calls the manager and a resident who consented", async () => {
    const { manager, member, provider, job, jobLink } = await setUpJob({ status: "scheduled" });
    await setPhone(manager, "(512) 555-0117");
    await setPhone(member, "(512) 555-0142");
    await server.firestore.doc(`requests/${job.requestId}`).update({ phoneSharingPermitted: true });
    await renderApp(provider, jobLink);

    await expectCall("Call Dana Whitfield", "tel:5125550117");
    await expectCall("Call Maya Chen", "tel:5125550142");
  });

  it("reports no access, which the resident then sees in place of the question", async () => {
    const { member, provider, jobLink, requestLink } = await setUpJob({ status: "scheduled" });
    await renderApp(provider, jobLink);

    await pressControl("No access");
    await pressControl("Nobody was home");
    await pressControl("Report no access");
    await expectText("Next: the manager decides on another visit");

    await renderApp(member, requestLink);
    await expectText("Luis Ortega couldn't get in");
    expect(screen.queryByRole("button", { name: "Yes, it's fixed" })).toBeNull();
  });

  it("asks for a higher limit, and the manager's answer becomes the limit", async () => {
    const { manager, provider, jobLink } = await setUpJob({
      status: "in_progress",
      capAmount: "100.00",
    });
    await renderApp(provider, jobLink);

    await pressControl("Ask for a higher limit");
    await enterText("New limit", "1450");
    await enterText("Why is more needed?", "It needs a new heater");
    await pressControl("Send request");
    await expectText("You asked for a limit of $1,450.00");

    await renderApp(manager, jobLink);
    await expectText("It needs a new heater");
    await pressControl("Approve $1,450.00");
    await expectText("Up to $1,450.00");
    await expectText("Dana Whitfield raised the limit to $1,450.00");
  });

  it("is told at the field that a new limit must be higher", async () => {
    const { provider, jobLink } = await setUpJob({ status: "in_progress", capAmount: "100.00" });
    await renderApp(provider, jobLink);

    await pressControl("Ask for a higher limit");
    await enterText("New limit", "90");
    await pressControl("Send request");

    await expectText("Enter an amount above the current limit.");
  });
});

describe("a resident", () => {
  it("sees who is coming and when, and no amount", async () => {
    const visitAt = new Date("2099-03-10T19:00:00Z");
    const { member, requestLink } = await setUpJob({
      status: "scheduled",
      capAmount: "100.00",
      visitAt,
    });
    await renderApp(member, requestLink);

    await expectText("Luis Ortega");
    await expectText("Mar 10, 2099 at 2:00 PM");
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  it("says that it still leaks, and the manager asks for another visit", async () => {
    const { manager, member, jobLink, requestLink, readJob } = await setUpJob({
      status: "completed",
    });
    await renderApp(member, requestLink);

    await pressControl("Not yet");
    await enterText("Details (optional)", "It still leaks");
    await pressControl("Send answer");
    await expectText("You said it's not fixed");

    await renderApp(manager, jobLink);
    await expectText("It still leaks");
    await pressControl("Another visit");
    await pressControl("The problem is still there");
    await pressControl("Ask for another visit");

    await expectText("Another visit needed");
    expect((await readJob()).status).toBe("completed");
  });
});

describe("a manager", () => {
  it("confirms the work with a rating", async () => {
    const { manager, jobLink, readJob } = await setUpJob({ status: "completed" });
    await renderApp(manager, jobLink);

    await pressControl("Confirm work");
    await pressControl("4 stars", "radio");
    await pressControl("Confirm");

    await expectText("Rated 4 of 5");
    expect((await readJob()).status).toBe("confirmed");
  });

  it("marks the technician as the organization's own after a job, and removes them again", async () => {
    const { manager, jobLink } = await setUpJob({ status: "confirmed" });
    await renderApp(manager, jobLink);

    await pressControl("One of our technicians", "switch");
    await screen.findByRole("switch", { checked: true });

    await renderApp(manager, { path: "technicians" });
    await pressControl(/^Ortega Plumbing/);
    await pressControl("Remove from our technicians");
    await expectNoText("Ortega Plumbing");
  });

  it("calls the technician", async () => {
    const { manager, provider, jobLink } = await setUpJob({ status: "scheduled" });
    await setPhone(provider, "(512) 555-0168");
    await renderApp(manager, jobLink);

    await expectCall("Call Luis Ortega", "tel:5125550168");
  });

  it("cancels a job and goes on to choose another technician", async () => {
    const { manager, property, jobLink } = await setUpJob({ status: "scheduled" });
    await createProvider(server, property, { businessName: "Brightwater Drains" });
    await renderApp(manager, jobLink);

    await pressControl("More actions");
    await pressControl("Cancel job");
    await pressControl("The technician didn't come");
    await pressControl("Cancel this job");
    await pressControl("Find another technician");

    expect(await screen.findByRole("checkbox", { name: /^Brightwater Drains/ })).toBeChecked();
  });
});
