import { runAction } from "@commonkeep/functions/core/runAction";
import { updateJob } from "@commonkeep/functions/jobs/updateJob";
import { expect, it } from "vitest";
import { createJob } from "../../factories/maintenance";
import { createCommunity, createProvider } from "../../factories/people";
import { createTestServer } from "../support";

it("copies a job's status and visit time to the summary on its request", async () => {
  const server = createTestServer();
  const community = await createCommunity(server);
  const records = await createJob(
    server,
    community,
    await createProvider(server, community.property),
  );
  const visitAt = new Date("2027-02-01T20:00:00Z");

  await runAction(server, async (action) =>
    updateJob(action, records, { status: "scheduled", visitAt }),
  );

  expect((await server.read("requests", records.request.id))?.job).toMatchObject({
    status: "scheduled",
    visitAt,
  });
});
