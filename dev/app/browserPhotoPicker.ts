import type { PhotoPicker } from "@commonkeep/app/src/services/photoPicker";

export const browserPhotoPicker: PhotoPicker = {};
