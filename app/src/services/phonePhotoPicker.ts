import { MAX_PHOTO_SIDE_PX } from "@commonkeep/domain/photos/photoFormat";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import { Platform } from "react-native";
import type { Permission } from "../permissions/ensurePermission";
import type { PhotoPicker } from "./photoPicker";

const JPEG_QUALITY = 0.8;

const GRANTED_STATE = { granted: true, canAskAgain: true };

/** Android's system picker needs no permission, and the app declares no storage permission there. */
const libraryPermission: Permission =
  Platform.OS === "android"
    ? { getState: async () => GRANTED_STATE, request: async () => GRANTED_STATE }
    : { getState: getMediaLibraryPermissionsAsync, request: requestMediaLibraryPermissionsAsync };

function listUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Decodes `uri` upright and scaled to fit `MAX_PHOTO_SIDE_PX`. The caller releases the result. */
async function renderScaledImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_PHOTO_SIDE_PX) return original;
    original.release();
    const size = width >= height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX };
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}

export const phonePhotoPicker: PhotoPicker = {
  cameraPermission: { getState: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  libraryPermission,

  async takePhoto() {
    return listUris(await launchCameraAsync({ mediaTypes: "images" }));
  },

  async choosePhotos(maxCount) {
    return listUris(
      await launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
    );
  },

  async recoverPhotos() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? listUris(result) : [];
  },

  // Encoding from decoded pixels converts HEIC and drops every tag, the GPS position included.
  async convertToJpeg(uri) {
    const image = await renderScaledImage(uri);
    try {
      const file = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
        base64: true,
      });
      if (!file.base64) throw new Error("saveAsync returned no base64 data");
      return { uri: file.uri, base64: file.base64 };
    } finally {
      image.release();
    }
  },
};
