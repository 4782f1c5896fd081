import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { fetchCount } from "../api/firestoreReads";
import { getMirrorKey, type QuerySpec } from "../api/queries";
import { useServices } from "../services/useServices";
import { readMirror, writeMirror } from "../storage/mirror";
import { useIsOffline } from "../stores/sessionStore";
import { useSession } from "./useSession";

/**
 * Returns the number of all matches of `spec`, or undefined while it is unknown. Firestore cannot
 * listen to a count, so it is read again when the screen gains focus and when `refreshKey` changes.
 */
export function useCount(spec: QuerySpec | null, refreshKey?: unknown): number | undefined {
  const { firebase } = useServices();
  const { uid } = useSession();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const specKey = JSON.stringify(spec);
  const [result, setResult] = useState<{ specKey: string; count: number }>();

  const readCount = useEffectEvent(async (): Promise<unknown> => {
    if (!spec) return undefined;
    const mirrorKey = `count/${getMirrorKey(spec)}`;
    const count = isOffline ? undefined : await fetchCount(firebase, spec).catch(() => undefined);
    if (count === undefined) return (await readMirror(uid, mirrorKey))?.documents[0]?.count;
    const document = { id: "count", count };
    void writeMirror(uid, mirrorKey, [document]);
    return count;
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    let isActive = true;
    void readCount().then((count) => {
      if (isActive && typeof count === "number") setResult({ specKey, count });
    });
    return () => {
      isActive = false;
    };
  }, [specKey, refreshKey, isFocused, isOffline]);

  return result?.specKey === specKey ? result.count : undefined;
}
