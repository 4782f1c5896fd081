import type { PushRegistrar } from "@commonkeep/app/src/services/pushRegistrar";

export const browserPushRegistrar: PushRegistrar = {};
