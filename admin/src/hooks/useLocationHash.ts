import { useSyncExternalStore } from "react";

function subscribeToHash(onChange: () => void): () => void {
  window.addEventListener("hashchange", onChange);
  return () => window.removeEventListener("hashchange", onChange);
}

export function useLocationHash(): string {
  return useSyncExternalStore(subscribeToHash, () => window.location.hash);
}
