import type { RsvpAnswer } from "@commonkeep/domain/community/documents";
import { selectRsvp } from "../../api/community";
import { useLiveDocument } from "../useLiveQuery";
import { useSession } from "../useSession";

/** Returns the signed-in user's answer to an event: null if there is none, undefined while it is unknown. */
export function useOwnRsvp(eventId: string): RsvpAnswer | null | undefined {
  const { uid } = useSession();
  const { status, data } = useLiveDocument(selectRsvp(eventId, uid));
  return status === "ready" ? (data?.answer ?? null) : undefined;
}
