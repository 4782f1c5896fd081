export type PushRegistrar = object;
