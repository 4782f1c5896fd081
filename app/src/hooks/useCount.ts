import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { FirebaseClient } from "../api/client";
import { fetchCount } from "../api/firestoreReads";
import { getMirrorKey, type QuerySpec } from "../api/queries";
import { useServices } from "../services/useServices";
import { readMirror, writeMirror } from "../storage/mirror";
import { useIsOffline } from "../stores/sessionStore";
import { useSession } from "./useSession";
import { useStableValue } from "./useStableValue";

/** Returns the server's count, or the mirrored one if the server cannot be asked. */
async function readCount(
  firebase: FirebaseClient,
  uid: string,
  spec: QuerySpec,
  isOffline: boolean,
): Promise<unknown> {
  const mirrorKey = `count/${getMirrorKey(spec)}`;
  const count = isOffline ? undefined : await fetchCount(firebase, spec).catch(() => undefined);
  if (count === undefined) return (await readMirror(uid, mirrorKey))?.documents[0]?.count;
  const document = { id: "count", count };
  void writeMirror(uid, mirrorKey, [document]);
  return count;
}

/**
 * Returns the number of all matches of the query, or undefined while it is unknown. Firestore cannot
 * listen to a count, so it is read again when the screen gains focus and when `refreshKey` changes.
 */
export function useCount(inputSpec: QuerySpec | null, refreshKey?: unknown): number | undefined {
  const { firebase } = useServices();
  const { uid } = useSession();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const spec = useStableValue(inputSpec);
  const [result, setResult] = useState<{ spec: QuerySpec; count: number }>();

  useEffect(() => {
    if (!spec || !isFocused) return undefined;
    let isActive = true;
    void readCount(firebase, uid, spec, isOffline).then((count) => {
      if (isActive && typeof count === "number") setResult({ spec, count });
    });
    return () => {
      isActive = false;
    };
  }, [firebase, uid, spec, refreshKey, isFocused, isOffline]);

  return result?.spec === spec ? result.count : undefined;
}
