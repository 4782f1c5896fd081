import path from "node:path";
import sharp from "sharp";

const IMAGES_PER_SHEET = 5;
const IMAGE_WIDTH = 390;
const GAP = 16;
const LABEL_HEIGHT = 28;

async function writeSheet(imagePaths: string[], sheetPath: string): Promise<void> {
  const images = await Promise.all(
    imagePaths.map((imagePath) =>
      sharp(imagePath).resize(IMAGE_WIDTH).toBuffer({ resolveWithObject: true }),
    ),
  );
  const getLeft = (index: number) => GAP + index * (IMAGE_WIDTH + GAP);
  const width = getLeft(images.length);
  const height = LABEL_HEIGHT + Math.max(...images.map(({ info }) => info.height)) + GAP;
  const labels = imagePaths.map(
    (imagePath, index) =>
      `<text x="${getLeft(index)}" y="19">${path.basename(imagePath).split(".")[0]}</text>`,
  );
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" font-size="15"><rect width="100%" height="100%" fill="#C9CED9"/>${labels.join("")}</svg>`;
  await sharp(Buffer.from(background))
    .composite(
      images.map(({ data }, index) => ({ input: data, left: getLeft(index), top: LABEL_HEIGHT })),
    )
    .toFile(sheetPath);
}

/** Lays `imagePaths` side by side, five to a file named `<pathPrefix>-<number>.png`. */
export async function writeContactSheets(imagePaths: string[], pathPrefix: string): Promise<void> {
  for (let index = 0; index < imagePaths.length; index += IMAGES_PER_SHEET) {
    await writeSheet(
      imagePaths.slice(index, index + IMAGES_PER_SHEET),
      `${pathPrefix}-${index / IMAGES_PER_SHEET + 1}.png`,
    );
  }
}
