import type { PushSender } from "./pushSender";

export function createGorushPushSender(_environment: NodeJS.ProcessEnv): PushSender {
  return {};
}
