import { phonePhotoPicker } from "@commonkeep/app/src/services/phonePhotoPicker";
import type { PhotoPicker } from "@commonkeep/app/src/services/photoPicker";

/** Expo's picker and manipulator also run in a browser. A desktop has no camera app, so both buttons open the file dialog. */
export const browserPhotoPicker: PhotoPicker = {
  ...phonePhotoPicker,
  takePhoto: () => phonePhotoPicker.choosePhotos(1),
};
