import { QueryView } from "../components/ui/QueryView";
import { Screen } from "../components/ui/Screen";
import { useRemovalCleanup } from "../hooks/accounts/useRemovalCleanup";
import { SessionContext } from "../hooks/useSession";
import { useSessionData } from "../hooks/useSessionData";
import { useSessionSync } from "../hooks/useSessionSync";
import { useSessionStore } from "../stores/sessionStore";
import { getAccountRoute } from "./getAccountRoute";
import { RootNavigator } from "./RootNavigator";

function SignedInNavigator({ uid }: { uid: string }) {
  const session = useSessionData(uid);
  useRemovalCleanup(session.data.user, session.retry);
  if (session.status !== "ready") {
    return (
      <Screen>
        <QueryView query={session} skeleton="detail">
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const accountRoute = getAccountRoute(session.data);
  return (
    <SessionContext value={session.data}>
      <RootNavigator
        key={`${accountRoute}/${session.data.organization?.id}`}
        accountRoute={accountRoute}
      />
    </SessionContext>
  );
}

/** Follows the sign-in state and renders the navigator for it. */
export function SessionNavigator() {
  useSessionSync();
  const uid = useSessionStore((session) => session.uid);
  if (uid === undefined) return null;
  return uid === null ? (
    <RootNavigator accountRoute={getAccountRoute(null)} />
  ) : (
    <SignedInNavigator key={uid} uid={uid} />
  );
}
