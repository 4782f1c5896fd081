import { randomUUID } from "node:crypto";
import { SAMPLE_JPEG_BASE64 } from "../factories/photos";

export function createPhotoUri(): string {
  return `file:///photos/${randomUUID()}.heic`;
}

function createFakePermission(isGranted: boolean) {
  return {
    getState: jest.fn(async () => ({ granted: false, canAskAgain: true })),
    request: jest.fn(async () => ({ granted: isGranted, canAskAgain: isGranted })),
  };
}

/** The camera yields one photo, and the library `libraryPhotoCount` photos. */
export function createFakePhotoPicker({ libraryPhotoCount = 1, isPermissionGranted = true } = {}) {
  return {
    cameraPermission: createFakePermission(isPermissionGranted),
    libraryPermission: createFakePermission(isPermissionGranted),
    takePhoto: jest.fn(async () => [createPhotoUri()]),
    choosePhotos: jest.fn(async (_maxCount: number) =>
      Array.from({ length: libraryPhotoCount }, createPhotoUri),
    ),
    recoverPhotos: jest.fn(async (): Promise<string[]> => []),
    convertToJpeg: jest.fn(async (uri: string) => ({ uri, base64: SAMPLE_JPEG_BASE64 })),
  };
}
