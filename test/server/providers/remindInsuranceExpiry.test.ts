import { remindInsuranceExpiry } from "@commonkeep/functions/providers/remindInsuranceExpiry";
import { expect, it } from "vitest";
import { createProvider } from "../../factories/people";
import { createTestServer } from "../support";

const WARNING = "Your insurance ends on July 31";

/** Creates a provider in Chicago who is insured through July 31, 2030. */
async function createInsuredProvider() {
  const server = createTestServer();
  const provider = await createProvider(
    server,
    { lat: 41.88, lng: -87.63 },
    { insuranceExpiry: "2030-07-31", timeZone: "America/Chicago" },
  );
  async function runJobAt(...localTimes: string[]) {
    for (const localTime of localTimes) {
      server.setTime(`${localTime}:00-05:00`);
      await remindInsuranceExpiry.run(server);
    }
    return server.listNotifications(provider);
  }
  return { server, provider, runJobAt };
}

it("a provider is not reminded 31 days ahead", async () => {
  const { runJobAt } = await createInsuredProvider();

  expect(await runJobAt("2030-06-30T12:00")).toEqual([]);
});

it("a provider is reminded 30 days ahead, 7 days ahead and after the last insured day", async () => {
  const { runJobAt } = await createInsuredProvider();

  const notifications = await runJobAt(
    "2030-07-01T12:00",
    "2030-07-24T12:00",
    "2030-07-31T23:00",
    "2030-08-01T12:00",
  );

  expect(notifications.map(({ title }) => title)).toEqual([
    WARNING,
    WARNING,
    "Your insurance has expired",
  ]);
});

it("a reminder is sent once", async () => {
  const { runJobAt } = await createInsuredProvider();
  const notifications = await runJobAt("2030-07-01T12:00");

  expect(await runJobAt("2030-07-01T13:00", "2030-07-10T12:00")).toEqual(notifications);
});

it("a reminder waits for the morning at the provider's base", async () => {
  const { runJobAt } = await createInsuredProvider();

  expect(await runJobAt("2030-07-01T03:00")).toEqual([]);
});

it("a provider who has renewed is reminded again before the new date", async () => {
  const { server, provider, runJobAt } = await createInsuredProvider();
  await runJobAt("2030-07-01T12:00");
  await server.call(provider, "saveProviderProfile", {
    ...provider.profile,
    insuranceExpiry: "2031-07-31",
  });

  expect(await runJobAt("2030-07-24T12:00", "2031-07-01T12:00")).toHaveLength(2);
});
