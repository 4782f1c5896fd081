import type { OperationInput } from "@commonkeep/domain/operations";
import { createAmenity } from "../../factories/amenities";
import { addMember, createCommunity } from "../../factories/people";
import { createTestServer } from "../support";

/** Returns a community with a neighbor (Tom Becker, 7A) and an amenity, at noon on Monday, July 5, 2027. */
export async function setUpAmenity(overrides: Partial<OperationInput<"saveAmenity">> = {}) {
  const server = createTestServer();
  server.setTime("2027-07-05T12:00:00-05:00");
  const community = await createCommunity(server);
  const neighbor = await addMember(server, community.property, {
    unit: "7A",
    displayName: "Tom Becker",
  });
  const amenity = await createAmenity(server, community, overrides);
  return { server, community, ...community, neighbor, amenity };
}
