import { MAX_PHOTO_COUNT } from "@commonkeep/domain/common/schemas";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ensurePermission } from "../../permissions/ensurePermission";
import { useServices } from "../../services/useServices";
import { showToast } from "../../stores/overlayStore";
import { createAttachmentStore, listPhotoKeys } from "./attachmentStore";

interface PhotoAttachmentOptions {
  /** Read on the first render only. */
  initialKeys?: readonly string[];
  maxCount?: number;
  /** Called whenever an upload finishes or an uploaded photo is removed. */
  onKeysChange?(photoKeys: string[]): void;
}

/** The photos of a form. Each one uploads as soon as it is picked. */
export function usePhotoAttachments({
  initialKeys = [],
  maxCount = MAX_PHOTO_COUNT,
  onKeysChange,
}: PhotoAttachmentOptions = {}) {
  const { t } = useTranslation("photos");
  const services = useServices();
  const { photoPicker } = services;
  const [{ store, addItems, ...actions }] = useState(() =>
    createAttachmentStore(services, initialKeys),
  );
  const items = useStore(store, (state) => state.items);
  const photoKeys = useMemo(() => listPhotoKeys(items), [items]);

  const reportKeys = useEffectEvent((keys: string[]) => onKeysChange?.(keys));
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const keys = listPhotoKeys(state.items);
        if (keys.join() !== listPhotoKeys(previousState.items).join()) reportKeys(keys);
      }),
    [store],
  );

  function getFreeCount(): number {
    return maxCount - store.getState().items.length;
  }

  function showLimit(): void {
    showToast(t("limitReached", { count: maxCount }), "danger");
  }

  /** Some Android pickers ignore the selection limit, so it is applied here too. */
  function addLocalUris(localUris: readonly string[]): void {
    if (localUris.length > getFreeCount()) showLimit();
    addItems(localUris.slice(0, Math.max(0, getFreeCount())));
  }

  async function addFromCamera(): Promise<void> {
    if (getFreeCount() <= 0) return showLimit();
    const refusal = { title: t("cameraRefusal.title"), message: t("cameraRefusal.message") };
    if (await ensurePermission(photoPicker.cameraPermission, { icon: "camera", refusal }))
      addLocalUris(await photoPicker.takePhoto());
  }

  async function addFromLibrary(): Promise<void> {
    if (getFreeCount() <= 0) return showLimit();
    const refusal = { title: t("libraryRefusal.title"), message: t("libraryRefusal.message") };
    if (await ensurePermission(photoPicker.libraryPermission, { icon: "images", refusal }))
      addLocalUris(await photoPicker.choosePhotos(getFreeCount()));
  }

  return { items, photoKeys, maxCount, addFromCamera, addFromLibrary, addLocalUris, ...actions };
}

export type PhotoAttachmentsState = ReturnType<typeof usePhotoAttachments>;
