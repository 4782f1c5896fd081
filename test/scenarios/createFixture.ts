import { addMember, createCommunity, createProvider, createUser } from "../factories/people";
import type { TestServer } from "../support/testServer";
import type { ScenarioFixture } from "./types";

export async function createFixture(server: TestServer): Promise<ScenarioFixture> {
  const community = await createCommunity(server, { type: "landlord" });
  const [provider, otherProvider, neighbor, otherCommunity, outsider, admin] = await Promise.all([
    createProvider(server, community.property),
    createProvider(server, community.property, { businessName: "Brightwater Drains" }),
    addMember(server, community.property, { unit: "7A", displayName: "Tom Becker" }),
    createCommunity(server, { name: "Oakline Rentals", type: "landlord" }),
    createUser(server, "member"),
    createUser(server, "member"),
  ]);
  const actors = {
    manager: community.manager,
    member: community.member,
    neighbor,
    otherManager: otherCommunity.manager,
    provider,
    otherProvider,
    outsider,
    platformAdmin: { ...admin, isPlatformAdmin: true },
  };
  return { server, community, provider, actors };
}
