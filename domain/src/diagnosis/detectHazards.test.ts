import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { detectHazards } from "./detectHazards";

describe("finds", () => {
  it.each([
    ["gas_leak", "There is a rotten egg smell by the stove"],
    ["carbon_monoxide", "We feel dizzy whenever the furnace runs"],
    ["fire_or_smoke", "Smoke is coming out of the dryer"],
    ["electrical_arcing", "The outlet is buzzing and hot to the touch"],
    ["flooding", "Water pouring through the ceiling"],
    ["sewage_backup", "Brown smelly water is coming up through the shower drain"],
    ["elevator_entrapment", "The elevator stopped with my mom inside"],
    ["structural_collapse", "Part of the roof caved in"],
  ])("%s in %j", (hazard, text) => {
    expect(detectHazards(text)).toEqual([hazard]);
  });

  it.each([
    ["gas_leak", "gass leek in kitchen"],
    ["carbon_monoxide", "carbon monxide detecter goin off"],
    ["fire_or_smoke", "fier in the hall"],
    ["elevator_entrapment", "im stuk in the elavator"],
    ["structural_collapse", "cieling colapsed"],
  ])("%s in the misspelled %j", (hazard, text) => {
    expect(detectHazards(text)).toEqual([hazard]);
  });

  it.each([
    ["sewage_backup", "sewer backd up"],
    ["flooding", "water is risin fast in the basement"],
  ])("%s in %j, which drops a letter of a word ending", (hazard, text) => {
    expect(detectHazards(text)).toEqual([hazard]);
  });

  it.each([
    ["sewage_backup", "There is poo coming out of the loo"],
    ["elevator_entrapment", "Lift jammed with people in it"],
  ])("%s in %j, which uses a regional synonym", (hazard, text) => {
    expect(detectHazards(text)).toEqual([hazard]);
  });

  it.each([
    ["elevator_entrapment", "The elevator is stop and I am inside"],
    ["flooding", "Water come from ceiling very much"],
    ["structural_collapse", "Ceiling is fall down"],
    ["gas_leak", "The pipe of gas is break"],
  ])("%s in %j, which has non-native grammar", (hazard, text) => {
    expect(detectHazards(text)).toEqual([hazard]);
  });

  it.each([
    "Never smelled gas this strong before",
    "I can’t stop the flooding",
    "No flames, but smoke is coming from the dryer",
    "no heat and i smell gas",
    "Not sure if it's a gas leak",
  ])("a hazard beside a negation that does not deny it: %j", (text) => {
    expect(detectHazards(text)).toHaveLength(1);
  });

  it.each([
    "It has smelled of gas since last week",
    "The pipe that burst last year has burst again",
    "The elevator was serviced last week and now I'm stuck in it",
  ])("a hazard beside a past date: %j", (text) => {
    expect(detectHazards(text)).toHaveLength(1);
  });

  it("a plain report beside a sentence that sounds harmless", () => {
    expect(detectHazards("It was only a small stain. Tonight the ceiling fell in.")).toEqual([
      "structural_collapse",
    ]);
  });

  it("two hazards, the more urgent first", () => {
    expect(detectHazards("The kitchen is flooding and I smell gas")).toEqual([
      "gas_leak",
      "flooding",
    ]);
  });
});

describe("finds nothing in", () => {
  it.each([
    "The smoke detector is chirping",
    "My gas stove will not light",
    "The flood light is out",
    "The CO detector beeps every 30 seconds",
    "My neighbor keeps smoking on the balcony",
    "The elevator is stuck on 3, nobody is inside",
    "The closet shelf collapsed",
    "The flooring by the parking garage is scratched",
  ])("the near miss %j", (text) => {
    expect(detectHazards(text)).toEqual([]);
  });

  it.each([
    "I don't smell gas",
    "No smoke, sparks or burning smell",
    "It isn't flooding",
    "I checked for a gas smell and there is none",
  ])("the denial %j", (text) => {
    expect(detectHazards(text)).toEqual([]);
  });

  it.each([
    "We had a flood last year",
    "The gas leak was fixed",
    "Please clean the vent to prevent a fire",
    "What should I do if I ever smell gas?",
  ])("the past or hypothetical event %j", (text) => {
    expect(detectHazards(text)).toEqual([]);
  });

  it("empty text", () => {
    expect(detectHazards("")).toEqual([]);
  });
});

it("finds a gas report after any other text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 500 }), (text) => {
      expect(detectHazards(`${text}. I smell gas.`)).toContain("gas_leak");
    }),
    { seed: 1 },
  );
});
