import { getJobThreadId, getMemberThreadId } from "@commonkeep/domain/messages/documents";
import type { OperationInput } from "@commonkeep/domain/operations";
import { useNavigation } from "@react-navigation/native";
import { useIsOffline } from "../../stores/sessionStore";
import { useOperation } from "../useOperation";
import { useSession } from "../useSession";

type ThreadAddress = OperationInput<"getOrCreateThread">;

function getThreadId({ orgId, memberId, jobId }: ThreadAddress, uid: string): string {
  if (jobId) return getJobThreadId(jobId);
  if (orgId) return getMemberThreadId(orgId, memberId ?? uid);
  throw new Error("A thread address needs an orgId or a jobId");
}

/** Returns a function that creates or joins a thread and opens it. Offline it opens the saved history. */
export function useOpenChat(): (address: ThreadAddress) => Promise<void> {
  const navigation = useNavigation();
  const { uid, membership } = useSession();
  const isOffline = useIsOffline();
  const getOrCreateThread = useOperation("getOrCreateThread");

  return async (address) => {
    // A provider has no membership, and is a participant of each of their jobs from the start.
    if (membership && !isOffline) await getOrCreateThread(address);
    navigation.navigate("Chat", { threadId: getThreadId(address, uid) }, { pop: true });
  };
}
