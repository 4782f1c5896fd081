import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";
import { AppError } from "../../api/errors";
import type { AppServices } from "../../services/types";

export interface PhotoAttachment {
  id: string;
  status: "uploading" | "uploaded" | "failed";
  /** The picked file. Null for a photo that was already stored when the form opened. */
  localUri: string | null;
  /** Null until the photo is uploaded. */
  photoKey: string | null;
}

export function listPhotoKeys(items: readonly PhotoAttachment[]): string[] {
  return items.flatMap(({ photoKey }) => photoKey ?? []);
}

/** Holds the photos of one form and uploads them. */
export function createAttachmentStore(
  { photoPicker, mediaStore }: Pick<AppServices, "photoPicker" | "mediaStore">,
  initialKeys: readonly string[],
) {
  const store = createStore<{ items: PhotoAttachment[] }>(() => ({
    items: initialKeys.map((photoKey) => ({
      id: randomUUID(),
      status: "uploaded",
      localUri: null,
      photoKey,
    })),
  }));
  let lastUpload: Promise<void> = Promise.resolve();

  const getItems = () => store.getState().items;
  const findItem = (id: string) => getItems().find((item) => item.id === id);

  function updateItem(id: string, fields: Partial<PhotoAttachment>): void {
    store.setState({
      items: getItems().map((item) => (item.id === id ? { ...item, ...fields } : item)),
    });
  }

  async function uploadItem(id: string): Promise<void> {
    const localUri = findItem(id)?.localUri;
    if (!localUri) return;
    try {
      const photoKey = await mediaStore.put(await photoPicker.convertToJpeg(localUri));
      updateItem(id, { status: "uploaded", photoKey });
    } catch {
      updateItem(id, { status: "failed" });
    }
  }

  /** Uploads run one at a time: several decoded camera photos would exhaust a small phone's memory. */
  function enqueueUpload(id: string): void {
    lastUpload = lastUpload.then(() => uploadItem(id));
  }

  function addItems(localUris: readonly string[]): void {
    const newItems = localUris.map((localUri): PhotoAttachment => ({
      id: randomUUID(),
      status: "uploading",
      localUri,
      photoKey: null,
    }));
    if (newItems.length === 0) return;
    store.setState({ items: [...getItems(), ...newItems] });
    newItems.forEach(({ id }) => enqueueUpload(id));
  }

  function retryItem(id: string): void {
    if (findItem(id)?.status !== "failed") return;
    updateItem(id, { status: "uploading" });
    enqueueUpload(id);
  }

  /** Retries failed uploads and resolves to every key. Rejects with reason `photo_upload_failed` if one still fails. */
  async function waitForUploads(): Promise<string[]> {
    getItems().forEach(({ id }) => retryItem(id));
    while (getItems().some(({ status }) => status === "uploading")) await lastUpload;
    const failedCount = getItems().filter(({ status }) => status === "failed").length;
    if (failedCount > 0) throw new AppError("photo_upload_failed", `${failedCount} uploads failed`);
    return listPhotoKeys(getItems());
  }

  function removeItem(id: string): void {
    store.setState({ items: getItems().filter((item) => item.id !== id) });
  }

  function removeAllItems(): void {
    store.setState({ items: [] });
  }

  return {
    store,
    addItems,
    retry: retryItem,
    remove: removeItem,
    reset: removeAllItems,
    waitForUploads,
  };
}
