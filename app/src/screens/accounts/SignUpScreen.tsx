import { MIN_PASSWORD_LENGTH, signUpSchema } from "@commonkeep/domain/accounts/credentials";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { signUp } from "../../api/accounts";
import { AttemptButton } from "../../components/accounts/AttemptButton";
import { AuthScreen } from "../../components/accounts/AuthScreen";
import { EmailField, PasswordField } from "../../components/accounts/CredentialFields";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { StackHeader } from "../../components/ui/Headers";
import { Notice } from "../../components/ui/Notice";
import { StepProgress } from "../../components/ui/ProgressBar";
import { useFormAttempt } from "../../hooks/accounts/useFormAttempt";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useRouteParams } from "../../navigation/useRouteParams";
import { openLink } from "../../services/openLink";
import { useServices } from "../../services/useServices";
import { setPendingInviteCode } from "../../stores/pendingInviteStore";
import { spacing } from "../../theme/scales";

/** Creates the sign-in only. The account's state then selects each further step, so an interrupted sign-up resumes. */
export function SignUpScreen() {
  const { t } = useTranslation("accounts");
  const inviteCode = useRouteParams<"InvitedSignUp">()?.code;
  const { firebase, links } = useServices();
  const form = useSchemaForm(signUpSchema, { email: "", password: "" });
  const attempt = useFormAttempt(form.handleSubmit((credentials) => signUp(firebase, credentials)));

  useEffect(() => {
    if (inviteCode) setPendingInviteCode(inviteCode);
  }, [inviteCode]);

  return (
    <AuthScreen header={<StackHeader title={t("signUp.title")} subtitle={t("signUp.step")} />}>
      <StepProgress completedCount={1} stepCount={3} />
      {inviteCode ? (
        <Notice
          tone="primary"
          icon="mail-open"
          title={t("signUp.invitedTitle")}
          message={t("signUp.invitedMessage")}
        />
      ) : null}
      <Card gap="lg" style={{ padding: spacing.xl }}>
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          isNew
          control={form.control}
          name="password"
          hint={t("signUp.passwordHint", { length: MIN_PASSWORD_LENGTH })}
          onSubmitEditing={attempt.runAttempt}
        />
        <AttemptButton label={t("signUp.submit")} attempt={attempt} />
      </Card>
      <Button
        variant="link"
        label={t("account.privacy")}
        onPress={() => openLink(links.privacyPolicyUrl)}
      />
    </AuthScreen>
  );
}
