import type { Thread } from "@commonkeep/domain/messages/documents";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { readOutbox } from "../../storage/outbox";
import { readUserValue } from "../../storage/userStorage";
import { useSession } from "../useSession";

type UnsentState = "failed" | "draft" | null;

/** The `useDraft` name of a thread's composer. */
export function getDraftName(threadId: string): string {
  return `message/${threadId}`;
}

async function readUnsentState(uid: string, thread: Thread): Promise<UnsentState> {
  const outbox = await readOutbox(uid, thread.id);
  // A message can reach the server before the phone has recorded its confirmation.
  if (outbox.some(({ id }) => id !== thread.lastMessage?.id)) return "failed";
  return (await readUserValue(uid, `draft/${getDraftName(thread.id)}`)) ? "draft" : null;
}

/** Returns whether this phone holds an unsent message or a draft for `thread`. */
export function useUnsentState(thread: Thread): UnsentState {
  const { uid } = useSession();
  const isFocused = useIsFocused();
  const [unsentState, setUnsentState] = useState<UnsentState>(null);

  useEffect(() => {
    if (!isFocused) return undefined;
    let isActive = true;
    void readUnsentState(uid, thread).then((state) => {
      if (isActive) setUnsentState(state);
    });
    return () => {
      isActive = false;
    };
  }, [uid, thread, isFocused]);

  return unsentState;
}
