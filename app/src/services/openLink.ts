import { Linking } from "react-native";
import { i18n } from "../i18n/i18n";
import { showToast } from "../stores/overlayStore";
import { callPhoneNumber } from "./callPhoneNumber";

const PHONE_SCHEME = "tel:";

/** Opens `url`, or says that the phone has no app for it. */
export async function openLink(url: string): Promise<void> {
  if (url.startsWith(PHONE_SCHEME)) return callPhoneNumber(url.slice(PHONE_SCHEME.length));
  await Linking.openURL(url).catch(() => showToast(i18n.t("cannotOpenLink"), "danger"));
}
