import type { FirebaseClient } from "../api/client";
import type { MediaStore } from "./mediaStore";

export function createServerMediaStore(
  _firebase: FirebaseClient,
  _functionsUrl: string,
): MediaStore {
  return {};
}
