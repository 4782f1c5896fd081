import { AppError } from "@commonkeep/app/src/api/errors";
import type { MediaStore } from "@commonkeep/app/src/services/mediaStore";
import { MAX_UPLOAD_BYTES } from "@commonkeep/domain/photos/photoFormat";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Keeps photos in the app's document directory, so neither the model nor another device can see them. */
export function createLocalMediaStore(): MediaStore {
  const directory = new Directory(Paths.document, "photos");
  const getFile = (key: string) => new File(directory, `${key}.jpg`);
  return {
    async put({ base64 }) {
      if (base64.length * BYTES_PER_BASE64_CHARACTER > MAX_UPLOAD_BYTES)
        throw new AppError("invalid_input", `The photo exceeds ${MAX_UPLOAD_BYTES} bytes`);
      const key = randomUUID();
      directory.create({ idempotent: true });
      getFile(key).write(base64, { encoding: "base64" });
      return key;
    },

    async urlFor(key) {
      return { uri: getFile(key).uri };
    },
  };
}
