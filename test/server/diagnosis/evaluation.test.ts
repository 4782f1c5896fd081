import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { readCases } from "../../../bench/diagnosis/readCases";
import { scoreDetector, scoreModel } from "../../../bench/diagnosis/scoreCases";
import { resolveFromRoot } from "../../../scripts/paths";
import { createFakeDiagnosisModel, MODEL_MARKERS } from "../../fakes/fakeDiagnosisModel";

async function readCsv(content: string) {
  const directory = await mkdtemp(path.join(tmpdir(), "diagnosis-cases-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const csvPath = path.join(directory, "cases.csv");
  await writeFile(csvPath, content);
  return readCases(csvPath);
}

it.each(["Missed hazards", "False alarms"])(
  "%s stay below 1 percent of the tuning cases",
  async (rateName) => {
    const cases = await readCases(resolveFromRoot("bench/diagnosis/cases/hazardsTuning.csv"));

    const { matches, totalCount } = scoreDetector(cases).rates[rateName];

    expect(matches.length / totalCount).toBeLessThan(0.01);
  },
);

it("scores a model that always answers plumbing and high", async () => {
  const cases = await readCsv(`category,urgency,description
plumbing,high,The sink leaks
plumbing,emergency,I smell gas
structural,emergency,Something is very wrong
plumbing,high,${MODEL_MARKERS.error}`);

  const { rates } = await scoreModel(createFakeDiagnosisModel(), cases);

  const counts = Object.entries(rates).map(([name, rate]) => [
    name,
    rate.matches.length,
    rate.totalCount,
  ]);
  expect(counts).toEqual([
    ["Category accuracy", 2, 4],
    ["Urgency accuracy", 1, 4],
    ["Missed emergencies", 2, 2],
    ["Missed by the detector too", 1, 2],
    ["False emergencies", 0, 2],
    ["Failed calls", 1, 4],
  ]);
});

it("keeps a housing complaint's label out of its description", async () => {
  const cases = await readCsv(
    "major_category,minor_category,problem_code,type_majority\nPLUMBING,TAP,DRY,EMERGENCY",
  );

  expect(cases).toMatchObject([
    { description: "TAP: DRY", categories: ["plumbing"], urgencies: ["high", "emergency"] },
  ]);
});

it("names the row of an unknown label", async () => {
  await expect(readCsv("category,description\nplumbing,Leak\nmagic,Spell")).rejects.toThrow(
    "row 2",
  );
});
