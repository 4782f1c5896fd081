import { create } from "zustand";

/** The code of a join link that was opened while signed out. It waits here until sign-up reaches the join screen. */
export const usePendingInviteStore = create<{ code: string | null }>(() => ({ code: null }));

export function setPendingInviteCode(code: string | null): void {
  usePendingInviteStore.setState({ code });
}
