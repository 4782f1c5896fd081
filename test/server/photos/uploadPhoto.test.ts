import { MAX_UPLOAD_BYTES } from "@commonkeep/domain/photos/photoFormat";
import { UPLOAD_RATE_LIMIT, uploadPhoto } from "@commonkeep/functions/photos/uploadPhoto";
import { consumeRateLimit } from "@commonkeep/functions/core/rateLimits";
import { randomBytes } from "node:crypto";
import sharp from "sharp";
import { expect, it } from "vitest";
import { SAMPLE_JPEG_BASE64 } from "../../factories/photos";
import { createTestServer, expectRefusal } from "../support";

const UID = "maya";
/** The EXIF orientation of a portrait photo whose sensor data is landscape. */
const ROTATED_90_DEGREES = 6;

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

async function uploadAndRead(bytes: Buffer) {
  const server = createTestServer();
  const { key } = await uploadPhoto({ base64: bytes.toString("base64") }, UID, server);
  return server.read("photos", key);
}

it("stores a portrait photo with GPS tags as an upright JPEG with no metadata", async () => {
  const original = await createImage(400, 300)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "30/1 16/1 0/1" } })
    .withMetadata({ orientation: ROTATED_90_DEGREES })
    .jpeg()
    .toBuffer();

  const photo = await uploadAndRead(original);

  expect((await sharp(original).metadata()).exif).toBeDefined();
  for (const image of [photo.image, photo.thumbnail]) {
    const { format, width, height, exif, orientation } = await sharp(image).metadata();
    expect({ format, width, height }).toEqual({ format: "jpeg", width: 300, height: 400 });
    expect([exif, orientation]).toEqual([undefined, undefined]);
  }
});

it("scales a large PNG to 1,600 px and its thumbnail to 400 px", async () => {
  const photo = await uploadAndRead(await createImage(4000, 3000).png().toBuffer());

  expect(await sharp(photo.image).metadata()).toMatchObject({ format: "jpeg", width: 1600 });
  expect(await sharp(photo.thumbnail).metadata()).toMatchObject({ width: 400 });
});

it("stores pure noise in at most 900 KB", async () => {
  const raw = { width: 1600, height: 1600, channels: 3 } as const;
  const noise = await sharp(randomBytes(1600 * 1600 * 3), { raw })
    .png()
    .toBuffer();

  expect((await uploadAndRead(noise)).image.length).toBeLessThanOrEqual(900_000);
});

it("refuses a photo over 10 MB", async () => {
  const bytes = Buffer.concat([
    Buffer.from(SAMPLE_JPEG_BASE64, "base64"),
    Buffer.alloc(MAX_UPLOAD_BYTES),
  ]);

  await expectRefusal(uploadAndRead(bytes), "invalid_input");
});

it.each([
  ["text", "not an image"],
  ["an SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ["an empty file", ""],
])("refuses %s", async (_name, content) => {
  await expectRefusal(uploadAndRead(Buffer.from(content)), "invalid_input");
});

it("refuses a user who has reached the hourly limit", async () => {
  const server = createTestServer();
  server.setTime("2027-01-10T12:30:00Z");
  for (let useCount = 0; useCount < UPLOAD_RATE_LIMIT.maxPerHour; useCount++)
    await consumeRateLimit(server, UID, UPLOAD_RATE_LIMIT);

  await expectRefusal(uploadPhoto({ base64: SAMPLE_JPEG_BASE64 }, UID, server), "rate_limited");
});
