import type { PhotoSize } from "@commonkeep/domain/photos/photoFormat";

/** A JPEG on the phone, ready to upload. */
export interface PhotoFile {
  uri: string;
  base64: string;
}

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface MediaStore {
  /** Stores `file` and returns its key. Rejects a file over `MAX_UPLOAD_BYTES` with reason `invalid_input`. */
  put(file: PhotoFile): Promise<string>;
  urlFor(key: string, size: PhotoSize): Promise<PhotoSource>;
}
