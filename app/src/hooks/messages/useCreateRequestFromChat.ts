import type { Message, Thread } from "@commonkeep/domain/messages/documents";
import { useNavigation } from "@react-navigation/native";
import { useSession } from "../useSession";

/** Returns a function that opens the request form for the resident of `thread`, or undefined if the user cannot file for them. */
export function useCreateRequestFromChat(thread: Thread | undefined) {
  const navigation = useNavigation();
  const { uid, membership } = useSession();
  if (!thread || thread.isClosed) return undefined;
  const { orgId, memberId, propertyId, unit } = thread;
  const isManager = membership?.role === "manager" && membership.orgId === orgId;
  if (!isManager || !memberId || !propertyId || memberId === uid) return undefined;

  return (message?: Message) =>
    navigation.navigate("NewRequest", {
      prefill: {
        propertyId,
        unit: unit ?? undefined,
        residentId: memberId,
        description: message?.text,
        photoKeys: message?.photoKeys,
      },
    });
}
