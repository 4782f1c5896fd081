import { onIdTokenChanged, type User } from "firebase/auth";
import { useEffect, useState } from "react";
import { useClient } from "./useClient";

type AdminSession =
  { status: "loading" | "signedOut" } | { status: "denied" | "admin"; email: string };

async function readSession(user: User | null): Promise<AdminSession> {
  const token = await user?.getIdTokenResult().catch(() => undefined);
  if (!user || !token) return { status: "signedOut" };
  const status = token.claims.platformAdmin === true ? "admin" : "denied";
  return { status, email: user.email ?? "" };
}

/** Follows the sign-in and its `platformAdmin` claim. The rules and the operations check the claim again. */
export function useAdminSession(): AdminSession {
  const { auth } = useClient();
  const [session, setSession] = useState<AdminSession>({ status: "loading" });
  useEffect(
    () =>
      onIdTokenChanged(auth, async (user) => {
        const nextSession = await readSession(user);
        if (user === auth.currentUser) setSession(nextSession);
      }),
    [auth],
  );
  return session;
}
