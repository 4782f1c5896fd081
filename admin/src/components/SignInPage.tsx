import { signInWithEmailAndPassword } from "firebase/auth";
import { useClient } from "../hooks/useClient";
import { useFormSubmission } from "../hooks/useFormSubmission";
import { AuthPage } from "./AuthPage";
import { ErrorMessage } from "./ErrorMessage";
import { SubmitButton } from "./SubmitButton";

export function SignInPage() {
  const { auth } = useClient();
  const { handleSubmit, isPending, errorMessage } = useFormSubmission((fields) =>
    signInWithEmailAndPassword(auth, String(fields.get("email")), String(fields.get("password"))),
  );
  return (
    <AuthPage title="Sign in">
      <form className="stack" onSubmit={handleSubmit}>
        <label className="field">
          Email
          <input name="email" type="email" autoComplete="username" required />
        </label>
        <label className="field">
          Password
          <input name="password" type="password" autoComplete="current-password" required />
        </label>
        <ErrorMessage message={errorMessage} />
        <SubmitButton label="Sign in" isPending={isPending} />
      </form>
    </AuthPage>
  );
}
