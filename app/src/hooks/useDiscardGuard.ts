import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { showDialog } from "../stores/overlayStore";

/** Asks before the screen closes while `hasUnsavedEdits`. Call the returned function after a save, before navigating. */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await showDialog({
        title: t("discard.title"),
        message: t("discard.message"),
        icon: "trash",
        tone: "danger",
        confirmLabel: t("discard.confirm"),
        cancelLabel: t("discard.cancel"),
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
