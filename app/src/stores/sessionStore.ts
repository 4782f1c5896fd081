import { create } from "zustand";

interface SessionState {
  /** Undefined until the stored sign-in has been restored; null when signed out. */
  uid: string | null | undefined;
  isDeviceOffline: boolean;
  isServerUnreachable: boolean;
  /** True once a navigator has had its turn to open the deep link that started the app. */
  isLaunchLinkUsed: boolean;
}

export const INITIAL_SESSION_STATE: SessionState = {
  uid: undefined,
  isDeviceOffline: false,
  isServerUnreachable: false,
  isLaunchLinkUsed: false,
};

export const useSessionStore = create<SessionState>(() => INITIAL_SESSION_STATE);

/** True without a network, and also when the server does not answer. */
export function useIsOffline(): boolean {
  return useSessionStore((state) => state.isDeviceOffline || state.isServerUnreachable);
}
