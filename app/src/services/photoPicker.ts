import type { Permission } from "../permissions/ensurePermission";
import type { PhotoFile } from "./mediaStore";

/** The methods that pick resolve to local URIs, and to none if the user cancels. */
export interface PhotoPicker {
  cameraPermission: Permission;
  libraryPermission: Permission;
  takePhoto(): Promise<string[]>;
  choosePhotos(maxCount: number): Promise<string[]>;
  /** Returns, once, the pick that was under way when Android killed the app's activity. */
  recoverPhotos(): Promise<string[]>;
  /** Re-encodes a picked image of any format and size as an upright JPEG without metadata, within the upload limit. */
  convertToJpeg(uri: string): Promise<PhotoFile>;
}
