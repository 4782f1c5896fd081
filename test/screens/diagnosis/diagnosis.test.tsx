import { buildSearchTokens } from "@commonkeep/domain/requests/searchTokens";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createUndiagnosedRequest } from "../../factories/diagnosis";
import { createRequest } from "../../factories/maintenance";
import { createCommunity } from "../../factories/people";
import { FAKE_DIAGNOSIS, MODEL_MARKERS } from "../../fakes/fakeDiagnosisModel";
import { renderApp, server } from "../../support/renderApp";
import { enterText, expectNoText, expectText, pressControl } from "../../support/userActions";

const GAS_TITLE = "If you smell gas, leave now";
const GAS_REQUEST = {
  description: "I smell gas by the stove.",
  hazards: ["gas_leak"],
  urgency: "emergency",
};

/** Opens a new request of a new community as `role`. */
async function openRequest(role: "manager" | "member", overrides = {}, create = createRequest) {
  const community = await createCommunity(server);
  const request = await create(server, community, overrides);
  const app = await renderApp(community[role], { path: `requests/${request.id}` });
  return { app, request };
}

describe("safety steps while typing", () => {
  it("an offline resident who describes gas can call 911 and the after-hours line", async () => {
    const { member } = await createCommunity(server, { afterHoursPhone: "(512) 555-0199" });
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    const app = await renderApp(member, { path: "new-request" });
    await screen.findByLabelText("What is wrong?");
    await app.setOffline(true);

    await enterText("What is wrong?", "roten egg smell behind the stove");
    await expectText(GAS_TITLE);
    await pressControl("Call 911");
    await pressControl("Call after-hours line");

    expect(openUrl.mock.calls.slice(-2)).toEqual([["tel:911"], ["tel:5125550199"]]);
  });

  it("the steps go away once the text no longer describes a hazard", async () => {
    await renderApp((await createCommunity(server)).member, { path: "new-request" });
    await enterText("What is wrong?", "I smell gas");
    await expectText(GAS_TITLE);

    await enterText("What is wrong?", "I don't smell gas, but the burner won't light");

    await expectNoText(GAS_TITLE);
  });
});

describe("a resident's request", () => {
  it("shows the steps to take meanwhile, and no way to edit the diagnosis", async () => {
    await openRequest("member");

    await expectText(/turn the shut-off valve clockwise/);
    expect(screen.queryByRole("button", { name: "Edit diagnosis" })).toBeNull();
  });

  it("shows only the safety steps for a hazard", async () => {
    await openRequest("member", GAS_REQUEST);

    await expectText(GAS_TITLE);
    await expectNoText("While you wait");
  });
});

describe("a manager's diagnosis card", () => {
  it("asks for a check below 60% confidence", async () => {
    await openRequest("manager", {
      diagnosis: { ...FAKE_DIAGNOSIS, confidence: 0.59, source: "ai" },
    });

    await expectText("Check this");
  });

  it("shows who changed what, and the AI's original answer, after a correction", async () => {
    await openRequest("manager");
    await pressControl("Edit diagnosis");
    await pressControl("Low", "radio");
    await pressControl("Save");

    await pressControl("Show changes");

    await expectText(/^Dana Whitfield · Today/);
    await expectText("Urgency: High → Low");
    await expectText("Plumbing · High · Plumber");
  });

  it("warns before the urgency of a hazard is lowered", async () => {
    await openRequest("manager", GAS_REQUEST);
    await expectText("Possible gas leak");
    await pressControl("Edit diagnosis");

    await pressControl("Normal", "radio");

    await expectText("The description sounds dangerous");
  });

  it("asks before a changed urgency is dropped", async () => {
    await openRequest("manager");
    await pressControl("Edit diagnosis");
    await pressControl("Low", "radio");

    await pressControl("Close");

    await expectText("Discard your changes?");
  });

  it("names the missing category when classifying by hand", async () => {
    await openRequest("manager", {}, createUndiagnosedRequest);
    await pressControl("Classify");

    await pressControl("Save");

    await expectText("Choose a category.");
  });

  it("gets a diagnosis on another try", async () => {
    await openRequest("manager", {}, createUndiagnosedRequest);

    await pressControl("Try again");

    await expectText(FAKE_DIAGNOSIS.likelyCause);
  });

  it("says so when another try fails", async () => {
    await openRequest(
      "manager",
      { description: `It drips. ${MODEL_MARKERS.error}` },
      createUndiagnosedRequest,
    );

    await pressControl("Try again");

    await expectText(/still isn't answering/);
  });

  it("cannot be edited offline", async () => {
    const { app } = await openRequest("manager");
    await expectText("AI diagnosis");

    await app.setOffline(true);

    expect(
      await screen.findByRole("button", { name: "Edit diagnosis", disabled: true }),
    ).toBeOnTheScreen();
  });
});

describe("context for the manager", () => {
  it("closes a second report of one problem as a duplicate", async () => {
    const community = await createCommunity(server);
    const gate = { unit: "", locationInUnit: "Pool", title: "Pool gate will not latch" };
    const firstReport = { ...gate, requestNumber: 1040, description: "The pool gate swings open." };
    const original = await createRequest(server, community, {
      ...firstReport,
      searchTokens: buildSearchTokens(firstReport),
    });
    const duplicate = await createRequest(server, community, {
      ...gate,
      description: "The latch on the pool gate is bent.",
    });
    await renderApp(community.manager, { path: `requests/${duplicate.id}` });

    await pressControl("Close as duplicate of #1040");
    await pressControl("Close as duplicate");

    await expectText("Closed as a duplicate");
    expect(await server.read("requests", duplicate.id)).toMatchObject({
      status: "closed",
      duplicateOfId: original.id,
    });
  });

  it("lists the earlier requests of this unit, and of no other", async () => {
    const community = await createCommunity(server);
    const earlier = { status: "closed", createdAt: new Date(Date.now() - 86_400_000) };
    await createRequest(server, community, { ...earlier, title: "Slow drain" });
    await createRequest(server, community, { ...earlier, title: "Running toilet", unit: "7A" });
    const request = await createRequest(server, community);

    await renderApp(community.manager, { path: `requests/${request.id}` });

    await expectText("Earlier in this unit");
    expect(screen.getByRole("button", { name: /^Slow drain/ })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Running toilet/ })).toBeNull();
  });
});
