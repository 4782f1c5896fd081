import { operations } from "@commonkeep/domain/operations";
import { describe, expect, it } from "vitest";
import { scenarios } from "../scenarios";
import { createFixture } from "../scenarios/createFixture";
import { readDocumentVersions } from "../support/readDocumentVersions";
import { createTestServer, expectRefusal } from "./support";

it("has a scenario for every operation", () => {
  expect(Object.keys(scenarios).sort()).toEqual(Object.keys(operations).sort());
});

it("detects a write when it compares document versions", async () => {
  const { server, community } = await createFixture(createTestServer());
  const versionsBefore = await readDocumentVersions(server.firestore);

  await server.firestore
    .doc(`users/${community.member.id}/notifications/new`)
    .set({ title: "New" });

  expect(await readDocumentVersions(server.firestore)).not.toEqual(versionsBefore);
});

describe.each(Object.entries(scenarios))("%s", (name, scenario) => {
  it(`is refused, changing nothing, for everyone but ${scenario.allowedActors.join(", ")}`, async () => {
    const fixture = await createFixture(createTestServer());
    const { server, actors } = fixture;
    const input = await scenario.prepare(fixture);
    const versionsBefore = await readDocumentVersions(server.firestore);

    for (const [actorName, actor] of Object.entries(actors)) {
      if (!scenario.allowedActors.includes(actorName))
        await expectRefusal(server.call(actor, name, input), "forbidden");
    }

    expect(await readDocumentVersions(server.firestore)).toEqual(versionsBefore);
    await server.call(actors[scenario.allowedActors[0]], name, input);
  });
});
