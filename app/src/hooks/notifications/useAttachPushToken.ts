import { useServices } from "../../services/useServices";
import { useOperation } from "../useOperation";
import { useSession } from "../useSession";

/**
 * Returns a function that saves this device's token on the account, if push is permitted and the token
 * is new. It never rejects: `NotificationListener` calls it again each time the app becomes active.
 */
export function useAttachPushToken(): () => Promise<void> {
  const { pushRegistrar } = useServices();
  const { user } = useSession();
  const savePushToken = useOperation("savePushToken");

  async function attachToken() {
    if (!(await pushRegistrar.permission.getState()).granted) return;
    const device = await pushRegistrar.register();
    if (device && !user?.pushDevices?.some(({ token }) => token === device.token))
      await savePushToken(device);
  }

  return () => attachToken().catch(() => undefined);
}
