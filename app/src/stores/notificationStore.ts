import type { NotificationTarget } from "@commonkeep/domain/notifications/documents";
import { create } from "zustand";

/** A tapped notification whose screen is not open yet. */
export interface NotificationTap {
  userId: string;
  orgId: string | null;
  target: NotificationTarget;
  /** The notifications that the tap marks as read. */
  unreadIds: string[];
}

interface NotificationState {
  /** Held here because switching to the tap's organization replaces the whole navigator. */
  pendingTap: NotificationTap | null;
  /** The thread on screen, whose messages need no banner. */
  openThreadId: string | null;
}

export const useNotificationStore = create<NotificationState>(() => ({
  pendingTap: null,
  openThreadId: null,
}));

export function openNotification(tap: NotificationTap): void {
  useNotificationStore.setState({ pendingTap: tap });
}

/** Clears `tap`, unless a newer tap has replaced it. */
export function clearPendingTap(tap: NotificationTap): void {
  if (useNotificationStore.getState().pendingTap === tap)
    useNotificationStore.setState({ pendingTap: null });
}
