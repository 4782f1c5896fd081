import { defineDocument } from "./queries";

export function selectRequest(requestId: string) {
  return defineDocument("requests", requestId);
}
