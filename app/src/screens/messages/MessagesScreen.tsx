import { MemberChat } from "../../components/messages/MemberChat";
import { ThreadInbox } from "../../components/messages/ThreadInbox";
import { useSession } from "../../hooks/useSession";

export function MessagesScreen() {
  return useSession().membership?.role === "member" ? <MemberChat /> : <ThreadInbox />;
}
