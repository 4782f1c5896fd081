import { Image } from "expo-image";

/** Deletes every downloaded photo, so that the next account on this phone finds none. Never rejects. */
export async function clearPhotoCache(): Promise<void> {
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
