import { emailSchema } from "@commonkeep/domain/accounts/credentials";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { requestPasswordReset } from "../../api/accounts";
import { AttemptButton } from "../../components/accounts/AttemptButton";
import { AuthScreen } from "../../components/accounts/AuthScreen";
import { EmailField } from "../../components/accounts/CredentialFields";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { StackHeader } from "../../components/ui/Headers";
import { Text } from "../../components/ui/Text";
import { useFormAttempt } from "../../hooks/accounts/useFormAttempt";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useRouteParams } from "../../navigation/useRouteParams";
import { useServices } from "../../services/useServices";
import { spacing } from "../../theme/scales";

const formSchema = z.object({ email: emailSchema });

export function ResetPasswordScreen() {
  const { t } = useTranslation("accounts");
  const navigation = useNavigation();
  const { firebase } = useServices();
  const params = useRouteParams<"ResetPassword">();
  const { control, handleSubmit } = useSchemaForm(formSchema, { email: params?.email ?? "" });
  const [recipient, setRecipient] = useState<string>();
  const attempt = useFormAttempt(
    handleSubmit(async ({ email }) => {
      await requestPasswordReset(firebase, email);
      setRecipient(email);
    }),
  );
  useAnnouncement(recipient && t("reset.sentTitle"));

  return (
    <AuthScreen header={<StackHeader title={t("reset.title")} />}>
      <Card gap="lg" style={{ padding: spacing.xl }}>
        {recipient ? (
          <EmptyState
            compact
            icon="mail-unread-outline"
            title={t("reset.sentTitle")}
            message={t("reset.sentMessage", { email: recipient })}
            action={{ label: t("reset.backToSignIn"), onPress: navigation.goBack }}
          />
        ) : (
          <>
            <Text color="textSecondary">{t("reset.explanation")}</Text>
            <EmailField
              control={control}
              name="email"
              returnKeyType="send"
              onSubmitEditing={attempt.runAttempt}
            />
            <AttemptButton label={t("reset.submit")} attempt={attempt} />
          </>
        )}
      </Card>
    </AuthScreen>
  );
}
