import type { MediaStore } from "@commonkeep/app/src/services/mediaStore";

export function createLocalMediaStore(): MediaStore {
  return {};
}
