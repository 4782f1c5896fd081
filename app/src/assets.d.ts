/** Metro resolves an imported image to an asset id, which `expo-image` takes as its `source`. */
declare module "*.svg" {
  const assetId: number;
  export default assetId;
}
