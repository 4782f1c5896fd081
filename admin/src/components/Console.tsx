import { signOut } from "firebase/auth";
import { useAdminSession } from "../hooks/useAdminSession";
import { useClient } from "../hooks/useClient";
import { AuthPage } from "./AuthPage";
import { Dashboard } from "./Dashboard";
import { SignInPage } from "./SignInPage";

export function Console() {
  const { auth } = useClient();
  const session = useAdminSession();
  const endSession = () => void signOut(auth);

  switch (session.status) {
    case "loading":
      return null;
    case "signedOut":
      return <SignInPage />;
    case "admin":
      return <Dashboard email={session.email} onSignOut={endSession} />;
    case "denied":
      return (
        <AuthPage title="This console is for platform admins">
          <p role="alert">
            {session.email} doesn't have access. If it was granted just now, sign out and sign in
            again.
          </p>
          <button className="button primary" onClick={endSession}>
            Sign out
          </button>
        </AuthPage>
      );
  }
}
