import type { ServerContext } from "../core/types";

export function createPhotoFunctions(_context: ServerContext) {
  return {};
}
