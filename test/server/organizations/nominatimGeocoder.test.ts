import { createNominatimGeocoder } from "@commonkeep/functions/services/nominatimGeocoder";
import { expect, it } from "vitest";
import { createTestServer, expectRefusal, startHttpServer } from "../support";

const BUILDING = {
  place_id: 1,
  osm_type: "way",
  osm_id: 42,
  lat: "30.2500",
  lon: "-97.7600",
  address: {
    house_number: "1200",
    road: "Maple Court",
    city: "Austin",
    state: "Texas",
    "ISO3166-2-lvl4": "US-TX",
    postcode: "78704",
    country: "United States",
    country_code: "us",
  },
};

function geocodeWith(environment: NodeJS.ProcessEnv, address = "1200 Maple Ct") {
  const server = createTestServer();
  server.services.geocoder = createNominatimGeocoder(environment);
  return server.call({ id: "user" }, "geocodeAddress", { address });
}

function startNominatim(body: unknown, statusCode = 200) {
  return startHttpServer((_request, response) =>
    response.writeHead(statusCode).end(JSON.stringify(body)),
  );
}

async function geocodeFromResponse(body: unknown, statusCode?: number) {
  return geocodeWith({ GEOCODER_URL: (await startNominatim(body, statusCode)).url });
}

it("sends the address as the query of a search below the configured path", async () => {
  const { url, requests } = await startNominatim([BUILDING]);

  await geocodeWith({ GEOCODER_URL: `${url}/nominatim` }, "1 A&B Street #2, São Paulo");

  const requestUrl = new URL(requests[0].url, url);
  expect(requestUrl.pathname).toBe("/nominatim/search");
  expect(Object.fromEntries(requestUrl.searchParams)).toMatchObject({
    q: "1 A&B Street #2, São Paulo",
    format: "jsonv2",
    addressdetails: "1",
  });
});

it("returns a building with its stable id, postal spelling and time zone", async () => {
  expect(await geocodeFromResponse([BUILDING])).toEqual({
    placeId: "way:42",
    address: "1200 Maple Court, Austin, TX 78704",
    lat: 30.25,
    lng: -97.76,
    timeZone: "America/Chicago",
  });
});

it("reads an osm_id that is a string, as in the API's documentation", async () => {
  expect((await geocodeFromResponse([{ ...BUILDING, osm_id: "42" }])).placeId).toBe("way:42");
});

it("counts a building and a shop inside it as one point", async () => {
  const shop = { ...BUILDING, osm_type: "node", osm_id: 7, lat: "30.2502" };

  expect((await geocodeFromResponse([BUILDING, shop])).placeId).toBe("way:42");
});

it("calls the same number in two cities ambiguous", async () => {
  const dallasBuilding = { ...BUILDING, osm_id: 43, lat: "32.78", lon: "-96.80" };

  await expectRefusal(geocodeFromResponse([BUILDING, dallasBuilding]), "address_ambiguous");
});

it("calls the same number on two adjacent streets ambiguous", async () => {
  const address = { ...BUILDING.address, road: "North Maple Court" };
  const neighbor = { ...BUILDING, osm_id: 43, lat: "30.2505", address };

  await expectRefusal(geocodeFromResponse([BUILDING, neighbor]), "address_ambiguous");
});

it("names the municipality of an address that has no city", async () => {
  const address = { ...BUILDING.address, city: undefined, municipality: "Lake Township" };

  const result = await geocodeFromResponse([{ ...BUILDING, address }]);

  expect(result.address).toBe("1200 Maple Court, Lake Township, TX 78704");
});

it.each([
  ["no result", []],
  ["a street without a house number", [{ ...BUILDING, address: { road: "Maple Court" } }]],
])("finds no address in %s", async (_description, body) => {
  await expectRefusal(geocodeFromResponse(body), "address_not_found");
});

it.each([
  ["an HTTP error", [], 503],
  ["a malformed response", { error: "Bad request" }, 200],
  ["coordinates that are not numbers", [{ ...BUILDING, lat: "north" }], 200],
])("reports %s as an outage", async (_description, body, statusCode) => {
  await expectRefusal(geocodeFromResponse(body, statusCode), "service_unavailable");
});

it("reports that it is not configured when GEOCODER_URL is unset", async () => {
  await expectRefusal(geocodeWith({}), "service_not_configured");
});
