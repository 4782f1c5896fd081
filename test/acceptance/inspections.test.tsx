import { screen, waitFor } from "@testing-library/react-native";
import { listInspections } from "../factories/inspections";
import { addMember, createCommunity, createProperty } from "../factories/people";
import { renderApp, server } from "../support/renderApp";
import { expectText, openTab, pressControl } from "../support/userActions";

it("12. Inspection tabs: a toggle changes only its property, and the bottom tabs stay visible", async () => {
  const { organization, property, manager } = await createCommunity(server, { type: "landlord" });
  const otherProperty = await createProperty(server, organization.id, { name: "Cedar Row" });
  await addMember(server, otherProperty, { unit: "2" });
  await renderApp(manager);
  await openTab("More");
  await pressControl(/^Inspections/);

  await pressControl("Self-inspections at Maple Court", "switch");
  await pressControl("90 days", "radio");
  await pressControl("Turn on");

  await expectText("0 of 1 submitted");
  await waitFor(() =>
    expect(screen.getByRole("switch", { name: "Self-inspections at Maple Court" })).toBeChecked(),
  );
  expect(screen.getByRole("switch", { name: "Self-inspections at Cedar Row" })).not.toBeChecked();
  expect(await server.read("properties", property.id)).toMatchObject({
    selfInspectionEnabled: true,
    inspectionIntervalDays: 90,
  });
  expect(await server.read("properties", otherProperty.id)).toEqual(otherProperty);
  expect(await listInspections(server, otherProperty)).toEqual([]);
  expect(await screen.findAllByRole("tab")).toHaveLength(5);
});
