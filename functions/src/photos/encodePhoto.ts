import type { StoredPhoto } from "@commonkeep/domain/photos/documents";
import { MAX_PHOTO_SIDE_PX } from "@commonkeep/domain/photos/photoFormat";
import type { Sharp } from "sharp";
import { createRefusal } from "../core/refusals";

/** With the thumbnail, this stays below Firestore's 1 MiB per document. */
const MAX_IMAGE_BYTES = 900_000;
const MAX_INPUT_PIXEL_COUNT = 120_000_000;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

interface Encoding {
  maxSidePx: number;
  quality: number;
}

const THUMBNAIL_ENCODING: Encoding = { maxSidePx: 400, quality: 70 };
const PREFERRED_ENCODINGS: Encoding[] = [
  { maxSidePx: MAX_PHOTO_SIDE_PX, quality: 82 },
  { maxSidePx: MAX_PHOTO_SIDE_PX, quality: 60 },
];
/** Fits `MAX_IMAGE_BYTES` whatever the content, noise included. */
const FALLBACK_ENCODING: Encoding = { maxSidePx: 1000, quality: 55 };

/** sharp writes no metadata unless asked to, so the result has no EXIF or GPS tags. */
function encodeJpeg(input: Sharp, { maxSidePx, quality }: Encoding): Promise<Buffer> {
  return input
    .clone()
    .autoOrient()
    .resize(maxSidePx, maxSidePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality })
    .toBuffer();
}

async function encodeWithinLimit(input: Sharp): Promise<Buffer> {
  for (const encoding of PREFERRED_ENCODINGS) {
    const image = await encodeJpeg(input, encoding);
    if (image.length <= MAX_IMAGE_BYTES) return image;
  }
  return encodeJpeg(input, FALLBACK_ENCODING);
}

/** Re-encodes `bytes` as an upright JPEG and its thumbnail. Refuses with `invalid_input` if they cannot be decoded. */
export async function encodePhoto(
  bytes: Uint8Array,
): Promise<Pick<StoredPhoto, "image" | "thumbnail">> {
  const { default: sharp } = await import("sharp");
  try {
    const input = sharp(bytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, failOn: "error" });
    const { format } = await input.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new TypeError(`The format is ${format}`);
    const image = await encodeWithinLimit(input);
    return { image, thumbnail: await encodeJpeg(sharp(image), THUMBNAIL_ENCODING) };
  } catch (error) {
    throw createRefusal(
      "invalid_input",
      `The photo is not a readable JPEG, PNG or WebP image. ${String(error)}`,
    );
  }
}
