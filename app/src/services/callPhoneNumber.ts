import { Linking } from "react-native";
import { i18n } from "../i18n/i18n";
import { showToast } from "../stores/overlayStore";

/** Opens the dialer with `phone` as it was typed. An extension is dialed after a pause. */
export async function callPhoneNumber(phone: string): Promise<void> {
  const dialString = phone.replace(/ext\.?|x/i, ",").replace(/[^\d+,]/g, "");
  await Linking.openURL(`tel:${dialString}`).catch(() =>
    showToast(i18n.t("cannotCall", { phone }), "danger"),
  );
}
