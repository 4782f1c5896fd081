import { storePhoto } from "@commonkeep/functions/photos/storePhoto";
import sharp from "sharp";
import { resolveFromRoot } from "../../scripts/paths";
import type { SeedContext } from "./seedContext";

/** Renders a 400 × 300 drawing at 1000 × 750. */
const RENDER_DENSITY_DPI = 180;

/** Renders the drawing `dev/seed/art/<artName>.svg` as a JPEG. */
export function renderArt(artName: string): Promise<Buffer> {
  const artPath = resolveFromRoot("dev/seed/art", `${artName}.svg`);
  return sharp(artPath, { density: RENDER_DENSITY_DPI }).jpeg({ quality: 95 }).toBuffer();
}

/** Stores the drawing `artName` as a photo of `ownerId` and returns its key. */
export async function seedPhoto(
  seed: SeedContext,
  ownerId: string,
  artName: string,
): Promise<string> {
  return storePhoto(seed, ownerId, await renderArt(artName));
}
