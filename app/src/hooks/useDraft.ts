import { useCallback, useEffect, useState } from "react";
import type { z } from "zod";
import { readUserValue, removeUserValues, writeUserValue } from "../storage/userStorage";
import { useSession } from "./useSession";

/**
 * Loads the signed-in user's draft `name` once. Render the form after `isLoaded`, with `initialDraft`
 * as its default values. `schema` must be a module constant, and must accept unfinished input.
 */
export function useDraft<Draft>(name: string, schema: z.ZodType<Draft>) {
  const { uid } = useSession();
  const storageName = `draft/${name}`;
  const [loaded, setLoaded] = useState<{ storageName: string; draft: Draft | undefined }>();

  useEffect(() => {
    void readUserValue(uid, storageName).then((value) =>
      setLoaded({ storageName, draft: schema.safeParse(value).data }),
    );
  }, [uid, storageName, schema]);

  const saveDraft = useCallback(
    (draft: Draft) => void writeUserValue(uid, storageName, draft),
    [uid, storageName],
  );
  const clearDraft = useCallback(() => removeUserValues(uid, [storageName]), [uid, storageName]);

  const isLoaded = loaded?.storageName === storageName;
  return { isLoaded, initialDraft: isLoaded ? loaded.draft : undefined, saveDraft, clearDraft };
}
