import { endSession } from "../../api/accounts";
import { useServices } from "../../services/useServices";
import { clearPhotoCache } from "../../storage/clearPhotoCache";
import { clearMirror } from "../../storage/mirror";
import { clearUserValues } from "../../storage/userStorage";
import { setPendingInviteCode } from "../../stores/pendingInviteStore";
import { useSession } from "../useSession";

/** Returns a function that ends the session and deletes the user's mirror, drafts and cached photos. */
export function useSignOut(): () => Promise<void> {
  const { firebase } = useServices();
  const { uid } = useSession();
  return async () => {
    // The listeners stop first, or they would write the mirror again.
    await endSession(firebase);
    setPendingInviteCode(null);
    await clearMirror(uid);
    await Promise.all([clearUserValues(uid), clearPhotoCache()]);
  };
}
