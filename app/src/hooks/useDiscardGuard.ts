import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { i18n } from "../i18n/i18n";
import { showDialog } from "../stores/overlayStore";
import { useTrackUnsavedEdits } from "../stores/unsavedEdits";

/** Resolves to whether the user agrees to lose what they typed. */
export function confirmDiscard(): Promise<boolean> {
  return showDialog({
    title: i18n.t("discard.title"),
    message: i18n.t("discard.message"),
    icon: "trash",
    tone: "danger",
    confirmLabel: i18n.t("discard.confirm"),
    cancelLabel: i18n.t("discard.cancel"),
  });
}

/** Asks before the screen closes while `hasUnsavedEdits`. Call the returned function after a save, before navigating. */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  useTrackUnsavedEdits(hasUnsavedEdits);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
