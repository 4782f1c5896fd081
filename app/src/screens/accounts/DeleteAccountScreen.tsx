import { signInSchema } from "@commonkeep/domain/accounts/credentials";
import { useTranslation } from "react-i18next";
import { verifyPassword } from "../../api/accounts";
import { getErrorReason } from "../../api/errors";
import { AttemptButton } from "../../components/accounts/AttemptButton";
import { PasswordField } from "../../components/accounts/CredentialFields";
import { StackHeader } from "../../components/ui/Headers";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { useFormAttempt } from "../../hooks/accounts/useFormAttempt";
import { useSignOut } from "../../hooks/accounts/useSignOut";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSession } from "../../hooks/useSession";
import { useServices } from "../../services/useServices";
import { showToast } from "../../stores/overlayStore";

const formSchema = signInSchema.pick({ password: true });

const WRONG_PASSWORD_REASONS = ["auth/invalid-credential", "auth/wrong-password"];

export function DeleteAccountScreen() {
  const { t } = useTranslation("accounts");
  const { firebase } = useServices();
  const audience = useSession().user?.role === "provider" ? "provider" : "community";
  const deleteAccount = useOperation("deleteAccount");
  const signOut = useSignOut();
  const { control, handleSubmit, setError } = useSchemaForm(formSchema, { password: "" });

  const attempt = useFormAttempt(
    handleSubmit(async ({ password }) => {
      try {
        await verifyPassword(firebase, password);
      } catch (error) {
        if (!WRONG_PASSWORD_REASONS.includes(getErrorReason(error) ?? "")) throw error;
        setError("password", { message: t("deletion.wrongPassword") });
        return;
      }
      await deleteAccount({});
      await signOut();
      showToast(t("deletion.done"));
    }),
  );

  return (
    <Screen
      header={<StackHeader title={t("deletion.title")} />}
      footer={<AttemptButton variant="danger" label={t("deletion.submit")} attempt={attempt} />}
    >
      <Text role="heading" variant="heading">
        {t("deletion.heading")}
      </Text>
      <ListGroup>
        <ListRow
          icon="trash"
          tone="danger"
          title={t("deletion.removedTitle")}
          subtitle={t(`deletion.removed.${audience}`)}
        />
        <ListRow
          icon="receipt"
          tone="info"
          title={t("deletion.keptTitle")}
          subtitle={t(`deletion.kept.${audience}`)}
        />
      </ListGroup>
      <PasswordField
        control={control}
        name="password"
        hint={t("deletion.passwordHint")}
        returnKeyType="done"
      />
    </Screen>
  );
}
