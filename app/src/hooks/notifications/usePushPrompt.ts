import { useTranslation } from "react-i18next";
import { ensurePermission } from "../../permissions/ensurePermission";
import { useServices } from "../../services/useServices";
import { readUserValue, writeUserValue } from "../../storage/userStorage";
import { useSession } from "../useSession";
import { useAttachPushToken } from "./useAttachPushToken";

const PROMPTED_STORAGE_NAME = "hasPromptedForPush";

/** Returns a function to call after a useful action. It asks for push permission once per account and phone. */
export function usePushPrompt(): () => void {
  const { t } = useTranslation("notifications");
  const { permission } = useServices().pushRegistrar;
  const { uid, membership } = useSession();
  const attachPushToken = useAttachPushToken();

  async function promptOnce() {
    const { granted, canAskAgain } = await permission.getState();
    if (granted || !canAskAgain || (await readUserValue(uid, PROMPTED_STORAGE_NAME))) return;
    await writeUserValue(uid, PROMPTED_STORAGE_NAME, true);
    const isGranted = await ensurePermission(permission, {
      icon: "notifications",
      rationale: {
        title: t("prompt.title"),
        message: t(`prompt.reasons.${membership?.role ?? "provider"}`),
      },
      refusal: { title: t("refusal.title"), message: t("refusal.message") },
    });
    if (isGranted) await attachPushToken();
  }

  // The action has already succeeded, and the notification settings offer the permission again.
  return () => void promptOnce().catch(() => undefined);
}
