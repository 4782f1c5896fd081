import type { PhotoPicker } from "./photoPicker";

export const phonePhotoPicker: PhotoPicker = {};
