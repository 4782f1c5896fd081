import { getPhoto } from "@commonkeep/functions/photos/getPhoto";
import { storePhoto } from "@commonkeep/functions/photos/storePhoto";
import sharp from "sharp";
import { expect, it } from "vitest";
import { createTestServer, startHttpServer } from "../support";

const VALID_TOKEN = "valid-token";

async function servePhoto() {
  const server = createTestServer();
  server.services.auth = {
    async verifyIdToken(idToken: string) {
      if (idToken !== VALID_TOKEN) throw new Error("The ID token is invalid");
      return { uid: "maya" };
    },
  };
  const image = sharp({ create: { width: 800, height: 600, channels: 3, background: "teal" } });
  const key = await storePhoto(server, "maya", await image.jpeg().toBuffer());
  const { url } = await startHttpServer(
    (request, response) => void getPhoto(request, response, server),
  );
  const fetchPhoto = (query: string, idToken: string | null = VALID_TOKEN) =>
    fetch(`${url}/?${query}`, { headers: idToken ? { authorization: `Bearer ${idToken}` } : {} });
  return { key, fetchPhoto };
}

it.each([
  ["full", 800],
  ["thumbnail", 400],
])("serves the %s size to a signed-in user who has the key", async (size, expectedWidth) => {
  const { key, fetchPhoto } = await servePhoto();

  const response = await fetchPhoto(`key=${key}&size=${size}`);

  expect(response.headers.get("content-type")).toBe("image/jpeg");
  expect((await sharp(await response.arrayBuffer()).metadata()).width).toBe(expectedWidth);
});

it("forbids shared caches to keep a photo", async () => {
  const { key, fetchPhoto } = await servePhoto();

  expect((await fetchPhoto(`key=${key}`)).headers.get("cache-control")).toMatch(/^private/);
});

it.each([null, "expired-token"])("answers 401 to the ID token %j", async (idToken) => {
  const { key, fetchPhoto } = await servePhoto();

  expect((await fetchPhoto(`key=${key}`, idToken)).status).toBe(401);
});

it("answers 404 to an unknown key", async () => {
  const { fetchPhoto } = await servePhoto();

  expect((await fetchPhoto("key=unknown")).status).toBe(404);
});

it.each(["", "key=a/b", "key=a&size=huge"])("answers 400 to the query %j", async (query) => {
  const { fetchPhoto } = await servePhoto();

  expect((await fetchPhoto(query)).status).toBe(400);
});
