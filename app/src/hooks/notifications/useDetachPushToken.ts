import { applyTimeout } from "../../api/errors";
import { useServices } from "../../services/useServices";
import { useOperation } from "../useOperation";
import { useSession } from "../useSession";

/** Signing out waits at most this long for each step. */
const DETACH_TIMEOUT_MS = 5000;

/** Returns the function that sign-out calls first, so that this device gets no more of the account's pushes. It never rejects. */
export function useDetachPushToken(): () => Promise<void> {
  const { pushRegistrar } = useServices();
  const { user } = useSession();
  const deletePushToken = useOperation("deletePushToken");

  async function detachOnServer() {
    // `user` can predate a token that was just saved, so the permission counts as well.
    if (!user?.pushDevices?.length && !(await pushRegistrar.permission.getState()).granted) return;
    const device = await pushRegistrar.register();
    if (!device) throw new Error("The device token is unavailable");
    await deletePushToken(device);
  }

  return async () => {
    try {
      await applyTimeout(detachOnServer(), DETACH_TIMEOUT_MS);
    } catch {
      // The server keeps the token, so invalidate it on the phone.
      await applyTimeout(pushRegistrar.unregister(), DETACH_TIMEOUT_MS).catch(() => undefined);
    }
  };
}
