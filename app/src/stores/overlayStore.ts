import type { ReactNode } from "react";
import { create } from "zustand";
import type { IconName } from "../components/ui/Icon";
import { getErrorMessage } from "../i18n/getErrorMessage";
import type { Tone } from "../theme/colors";

export interface DialogOptions {
  title: string;
  message?: string;
  icon?: IconName;
  /** `danger` makes the confirm button destructive. */
  tone?: Tone;
  confirmLabel: string;
  /** Defaults to "Cancel"; null shows the confirm button alone. */
  cancelLabel?: string | null;
}

export interface ToastOptions {
  message: string;
  tone?: "primary" | "danger";
}

interface Layer {
  id: string;
  content: ReactNode;
  /** A hidden layer stays mounted, and so keeps its state. */
  isVisible: boolean;
}

interface OverlayState {
  /** Sheets and other content drawn above the navigator, lowest first. */
  layers: Layer[];
  /** Dialogs appear one at a time, in order. */
  dialogs: (DialogOptions & { resolve(isConfirmed: boolean): void })[];
  toast: ToastOptions | null;
}

export const INITIAL_OVERLAY_STATE: OverlayState = { layers: [], dialogs: [], toast: null };

export const useOverlayStore = create<OverlayState>(() => INITIAL_OVERLAY_STATE);

export function setLayer(layer: Layer): void {
  useOverlayStore.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((other) => (other.id === layer.id ? layer : other))
      : [...layers, layer],
  }));
}

export function removeLayer(id: string): void {
  useOverlayStore.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) }));
}

/** Queues a dialog and resolves to whether the user confirmed it. */
export function showDialog(options: DialogOptions): Promise<boolean> {
  return new Promise((resolvePromise) => {
    const dialog = {
      ...options,
      resolve(isConfirmed: boolean) {
        useOverlayStore.setState(({ dialogs }) => ({
          dialogs: dialogs.filter((other) => other !== dialog),
        }));
        resolvePromise(isConfirmed);
      },
    };
    useOverlayStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

/** Answers every queued dialog as its cancel button would. */
export function cancelDialogs(): void {
  for (const dialog of useOverlayStore.getState().dialogs) dialog.resolve(false);
}

export function showToast(message: string, tone: ToastOptions["tone"] = "primary"): void {
  useOverlayStore.setState({ toast: { message, tone } });
}

/** Shows any thrown value in the user's words. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), "danger");
}
