import { createCommunity } from "../../factories/people";
import { createTestServer } from "../support";

/** A landlord company in Chicago's time zone, at noon on March 1, 2027. */
export async function setUpLandlord() {
  const server = createTestServer();
  server.setTime("2027-03-01T12:00:00-06:00");
  const community = await createCommunity(server, { type: "landlord" });
  return { server, community, ...community };
}
