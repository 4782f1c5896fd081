import { screen } from "@testing-library/react-native";
import { createOffers } from "../factories/dispatch";
import { createCommunity, createProvider } from "../factories/people";
import { renderApp, server } from "../support/renderApp";
import { expectText, pressControl } from "../support/userActions";

it("6. Offer acceptance: provider A accepts, a job is created and provider B's offer shows as withdrawn", async () => {
  const community = await createCommunity(server);
  const providerA = await createProvider(server, community.property);
  const providerB = await createProvider(server, community.property, {
    businessName: "Brightwater Drains",
  });
  const { requestId } = await createOffers(server, community, [providerA, providerB]);

  await renderApp(providerA);
  await pressControl(/^Kitchen sink leak/);
  await pressControl("Accept job");

  await screen.findByRole("button", { name: "Schedule visit" });
  const { activeJobId } = await server.read("requests", requestId);
  expect(await server.read("jobs", activeJobId)).toMatchObject({
    status: "assigned",
    providerId: providerA.id,
  });

  await renderApp(providerB);
  await expectText("No open offers");
  await pressControl("Earlier", "radio");
  await expectText("Withdrawn");
});
