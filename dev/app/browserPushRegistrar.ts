import type { PushRegistrar } from "@commonkeep/app/src/services/pushRegistrar";

const GRANTED = { granted: true, canAskAgain: false };

/** The browser preview has no device token. The dev server logs each push in its place. */
export const browserPushRegistrar: PushRegistrar = {
  permission: { getState: async () => GRANTED, request: async () => GRANTED },
  register: async () => null,
  unregister: async () => undefined,
  subscribeToTaps: () => () => undefined,
};
