import type { PushDevice } from "@commonkeep/domain/notifications/documents";
import type { PushData } from "@commonkeep/domain/notifications/pushData";

interface FakePushOptions {
  /** How the user answers the system prompt. Without it, the permission is already granted. */
  promptAnswer?: "allow" | "deny";
  /** Null, the default, is a phone that cannot register. */
  device?: PushDevice | null;
  /** The push whose tap starts the app. */
  launchTap?: PushData;
}

export function createFakePushRegistrar({
  promptAnswer,
  device = null,
  launchTap,
}: FakePushOptions = {}) {
  const listeners = new Set<(data: PushData) => void>();
  let state = { granted: promptAnswer === undefined, canAskAgain: true };
  let pendingTap = launchTap;
  return {
    permission: {
      getState: async () => state,
      request: jest.fn(async () => {
        state = { granted: promptAnswer !== "deny", canAskAgain: false };
        return state;
      }),
    },
    register: async () => device,
    unregister: jest.fn(async () => {}),
    subscribeToTaps(onTap: (data: PushData) => void) {
      listeners.add(onTap);
      if (pendingTap) onTap(pendingTap);
      pendingTap = undefined;
      return () => void listeners.delete(onTap);
    },
    tapPush(data: PushData) {
      listeners.forEach((onTap) => onTap(data));
    },
  };
}
