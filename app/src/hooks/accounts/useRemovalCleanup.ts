import type { User } from "@commonkeep/domain/accounts/documents";
import { getLatestRemoval } from "@commonkeep/domain/accounts/removals";
import { useEffect, useEffectEvent } from "react";
import { clearMirror } from "../../storage/mirror";
import { readUserValue, writeUserValue } from "../../storage/userStorage";

const CLEARED_REMOVAL_NAME = "clearedRemovalTime";

/**
 * Deletes the offline mirror once for each membership that ends, also if the app was closed at the time.
 * `restartSession` must restart the session's listeners, so that they mirror their documents again.
 */
export function useRemovalCleanup(user: User | undefined, restartSession: () => void): void {
  const uid = user?.id;
  const removalTime = user && getLatestRemoval(user)?.removedAt.getTime();

  const clearOnce = useEffectEvent(async () => {
    if (!uid || !removalTime) return;
    if ((await readUserValue(uid, CLEARED_REMOVAL_NAME)) === removalTime) return;
    await clearMirror(uid);
    await writeUserValue(uid, CLEARED_REMOVAL_NAME, removalTime);
    restartSession();
  });
  useEffect(() => {
    void clearOnce();
  }, [uid, removalTime]);
}
