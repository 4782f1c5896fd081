import { randomUUID } from "node:crypto";
import type { Page } from "playwright-core";
import type { SeedContext } from "../../seed/seedContext";
import { DIAGNOSIS_DEMO } from "../../seed/seedDiagnosis";
import type { Screenshot } from "../types";

const LONG_CAUSE =
  "The supply line behind the dishwasher, the compression fitting at the shut-off valve or the hose to the ice maker is weeping, and the water runs under the cabinets until it shows at the far wall of the breakfast nook";

function findRequestPath(description: string) {
  return async (seed: SeedContext) => `requests/${await seed.findId("requests", { description })}`;
}

/** Stores a changed copy of a seeded request. Its number and diagnosis status keep the trigger from processing it. */
async function copyRequest(seed: SeedContext, description: string, fields: object) {
  const requests = seed.firestore.collection("requests");
  const source = await requests.doc(await seed.findId("requests", { description })).get();
  const copy = requests.doc(randomUUID());
  await copy.set({
    ...source.data(),
    description: `${description} Thank you.`,
    searchTokens: [],
    // Sorts the copy to the end of the lists in other screenshots.
    urgencyRank: -1,
    requestNumber: source.get("requestNumber") + 100,
    ...fields,
  });
  return copy;
}

function clickButton(name: string) {
  return (page: Page) => page.getByRole("button", { name, exact: true }).click();
}

function describeProblem(text: string) {
  return async (page: Page) => {
    await page.getByLabel("What is wrong?").fill(text);
    await page.getByRole("button", { name: "Call 911" }).scrollIntoViewIfNeeded();
  };
}

export const diagnosisScreenshots: Screenshot[] = [
  {
    name: "hazard-while-typing",
    login: "member",
    path: "new-request",
    interact: describeProblem(
      "There is a strong smell of gas near the stove, even with the knobs off.",
    ),
  },
  {
    name: "two-hazards-while-typing",
    login: "tenant",
    path: "new-request",
    interact: describeProblem(
      "Water is pouring through the ceiling and the light switch is sparking.",
    ),
  },
  { name: "hazard-manager", login: "manager", path: findRequestPath(DIAGNOSIS_DEMO.hazard) },
  {
    name: "hazard-resident",
    login: "secondNeighbor",
    path: findRequestPath(DIAGNOSIS_DEMO.hazard),
  },
  { name: "earlier-in-unit", login: "manager", path: findRequestPath(DIAGNOSIS_DEMO.recurring) },
  { name: "interim-steps", login: "member", path: findRequestPath(DIAGNOSIS_DEMO.recurring) },
  { name: "low-confidence", login: "manager", path: findRequestPath(DIAGNOSIS_DEMO.uncertain) },
  { name: "duplicate", login: "manager", path: findRequestPath(DIAGNOSIS_DEMO.duplicate) },
  {
    name: "corrected",
    login: "manager",
    path: findRequestPath(DIAGNOSIS_DEMO.corrected),
    interact: clickButton("Show changes"),
  },
  {
    name: "edit-sheet",
    login: "manager",
    path: findRequestPath(DIAGNOSIS_DEMO.recurring),
    interact: clickButton("Edit diagnosis"),
  },
  { name: "unavailable", login: "manager", path: findRequestPath(DIAGNOSIS_DEMO.unavailable) },
  {
    name: "classify-sheet",
    login: "manager",
    path: findRequestPath(DIAGNOSIS_DEMO.unavailable),
    interact: clickButton("Classify"),
  },
  {
    name: "analyzing",
    login: "manager",
    async path(seed) {
      const createdAt = new Date(Date.now() + 60_000);
      const copy = await copyRequest(seed, DIAGNOSIS_DEMO.unavailable, { createdAt });
      await copy.update({ diagnosisStatus: null });
      return `requests/${copy.id}`;
    },
  },
  {
    name: "long-text",
    login: "manager",
    async path(seed) {
      const copy = await copyRequest(seed, DIAGNOSIS_DEMO.uncertain, {});
      await copy.update({
        "diagnosis.likelyCause": LONG_CAUSE,
        "diagnosis.category": "hvac",
        "diagnosis.suggestedTrade": "elevator",
        urgency: "emergency",
      });
      return `requests/${copy.id}`;
    },
  },
];
