import { useEffect } from "react";
import { subscribeToDocuments } from "../api/firestoreReads";
import { reconnectFirestore, selectUser, subscribeToUid } from "../api/session";
import { useServices } from "../services/useServices";
import { INITIAL_SESSION_STATE, useSessionStore } from "../stores/sessionStore";

/** A reconnect that takes less than this does not show the offline banner. */
const UNREACHABLE_DELAY_MS = 2000;

/** Keeps the session store's uid and connectivity current. */
export function useSessionSync(): void {
  const { firebase, network } = useServices();
  const uid = useSessionStore((session) => session.uid);

  useEffect(() => {
    const unsubscribe = subscribeToUid(firebase, (nextUid) =>
      useSessionStore.setState({ uid: nextUid }),
    );
    return () => {
      unsubscribe();
      useSessionStore.setState(INITIAL_SESSION_STATE);
    };
  }, [firebase]);

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        if (isConnected && useSessionStore.getState().isDeviceOffline)
          void reconnectFirestore(firebase);
        useSessionStore.setState({ isDeviceOffline: !isConnected });
      }),
    [firebase, network],
  );

  // A listener reports `fromCache` for as long as the server does not answer.
  useEffect(() => {
    if (!uid) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const handleReachability = (isReachable: boolean) => {
      clearTimeout(timer);
      if (isReachable) useSessionStore.setState({ isServerUnreachable: false });
      else
        timer = setTimeout(
          () => useSessionStore.setState({ isServerUnreachable: true }),
          UNREACHABLE_DELAY_MS,
        );
    };
    const unsubscribe = subscribeToDocuments(
      firebase,
      selectUser(uid),
      1,
      ({ metadata }) => handleReachability(!metadata.fromCache),
      () => handleReachability(true),
    );
    return () => {
      unsubscribe();
      handleReachability(true);
    };
  }, [firebase, uid]);
}
