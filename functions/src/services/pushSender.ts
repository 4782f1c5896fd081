import type { PushDevice } from "@commonkeep/domain/notifications/documents";
import type { PushData } from "@commonkeep/domain/notifications/pushData";

export interface PushOptions {
  /** The registered devices of the recipients; it may be empty. */
  devices: PushDevice[];
  isEmergency: boolean;
  data: PushData;
}

/** The server's half of push delivery. The phone's half, `register()`, is the app's `PushRegistrar`. */
export interface PushSender {
  /** Rejects if the push was not accepted for delivery. */
  send(userIds: string[], title: string, body: string, options: PushOptions): Promise<void>;
}
