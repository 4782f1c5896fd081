import { z } from "zod";

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** The longest side of a stored photo. */
export const MAX_PHOTO_SIDE_PX = 1600;

export const photoSizeSchema = z.enum(["thumbnail", "full"]);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const uploadPhotoInputSchema = z.object({ base64: z.string().min(1) });
export type UploadPhotoInput = z.infer<typeof uploadPhotoInputSchema>;

export interface UploadPhotoOutput {
  key: string;
}
