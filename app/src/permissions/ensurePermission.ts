import { Linking } from "react-native";
import type { IconName } from "../components/ui/Icon";
import { i18n } from "../i18n/i18n";
import { showDialog } from "../stores/overlayStore";

interface PermissionState {
  granted: boolean;
  canAskAgain: boolean;
}

/** One system permission. Expo's `get…PermissionsAsync` and `request…PermissionsAsync` fit these signatures. */
export interface Permission {
  getState(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

interface PermissionTexts {
  icon: IconName;
  /** Shown before the system prompt. Omit it where the user's tap already gives the reason. */
  rationale?: { title: string; message: string };
  /** Shown after a refusal, with a link to the settings. Omit it to accept a refusal silently. */
  refusal?: { title: string; message: string };
}

/** Checks, explains, asks, and after a refusal offers the settings. Resolves to whether `permission` is granted. */
export async function ensurePermission(
  permission: Permission,
  { icon, rationale, refusal }: PermissionTexts,
): Promise<boolean> {
  const state = await permission.getState();
  if (state.granted) return true;
  const cancelLabel = i18n.t("permissions.notNow");

  if (state.canAskAgain) {
    if (
      rationale &&
      !(await showDialog({
        ...rationale,
        icon,
        cancelLabel,
        confirmLabel: i18n.t("permissions.continue"),
      }))
    )
      return false;
    if ((await permission.request()).granted) return true;
  }
  if (
    refusal &&
    (await showDialog({
      ...refusal,
      icon,
      cancelLabel,
      tone: "warning",
      confirmLabel: i18n.t("permissions.openSettings"),
    }))
  ) {
    await Linking.openSettings();
  }
  return false;
}
