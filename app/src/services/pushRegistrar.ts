import type { PushDevice } from "@commonkeep/domain/notifications/documents";
import type { PushData } from "@commonkeep/domain/notifications/pushData";
import type { Permission } from "../permissions/ensurePermission";

/** The phone's half of push delivery. */
export interface PushRegistrar {
  permission: Permission;
  /** Returns the device's native token, or null where the phone cannot obtain one. */
  register(): Promise<PushDevice | null>;
  /** Invalidates the token, so that pushes sent to it no longer arrive. */
  unregister(): Promise<void>;
  /** Calls `onTap` once for each tapped push, also one that started the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (data: PushData) => void): () => void;
}
