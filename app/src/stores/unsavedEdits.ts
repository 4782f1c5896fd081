import { useEffect } from "react";

let unsavedFormCount = 0;

/** Counts the calling form for `hasAnyUnsavedEdits` while it is mounted and `hasUnsavedEdits` is true. */
export function useTrackUnsavedEdits(hasUnsavedEdits: boolean): void {
  useEffect(() => {
    if (!hasUnsavedEdits) return undefined;
    unsavedFormCount++;
    return () => void unsavedFormCount--;
  }, [hasUnsavedEdits]);
}

/** Returns whether any mounted screen or sheet holds edits that unmounting it would lose. */
export function hasAnyUnsavedEdits(): boolean {
  return unsavedFormCount > 0;
}
