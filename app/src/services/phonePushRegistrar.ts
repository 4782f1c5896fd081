import type { PushRegistrar } from "./pushRegistrar";

export const phonePushRegistrar: PushRegistrar = {};
