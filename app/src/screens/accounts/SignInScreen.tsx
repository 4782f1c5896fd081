import { signInSchema } from "@commonkeep/domain/accounts/credentials";
import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import logoImage from "../../../assets/logo.svg";
import { signIn } from "../../api/accounts";
import { AttemptButton } from "../../components/accounts/AttemptButton";
import { AuthScreen } from "../../components/accounts/AuthScreen";
import { EmailField, PasswordField } from "../../components/accounts/CredentialFields";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Column, Row } from "../../components/ui/Layout";
import { Text } from "../../components/ui/Text";
import { useFormAttempt } from "../../hooks/accounts/useFormAttempt";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useServices } from "../../services/useServices";
import { MAX_HEADER_FONT_SCALE, spacing } from "../../theme/scales";

export function SignInScreen() {
  const { t } = useTranslation(["accounts", "common"]);
  const navigation = useNavigation();
  const { firebase } = useServices();
  const form = useSchemaForm(signInSchema, { email: "", password: "" });
  const attempt = useFormAttempt(form.handleSubmit((credentials) => signIn(firebase, credentials)));

  return (
    <AuthScreen>
      <Column gap="xs" align="center" style={styles.brand}>
        <Image aria-hidden source={logoImage} style={styles.logo} />
        <Text variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t("common:appName")}
        </Text>
        <Text color="textSecondary" align="center">
          {t("signIn.tagline")}
        </Text>
      </Column>
      <Card style={styles.card}>
        <Text role="heading" variant="heading">
          {t("signIn.title")}
        </Text>
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          onSubmitEditing={attempt.runAttempt}
        />
        <Row justify="flex-end" style={styles.linkRow}>
          <Button
            variant="link"
            label={t("signIn.forgotPassword")}
            onPress={() => navigation.navigate("ResetPassword", { email: form.getValues("email") })}
          />
        </Row>
        <AttemptButton label={t("signIn.submit")} attempt={attempt} />
        <Row gap="xs" justify="center" wrap style={styles.linkRow}>
          <Text color="textSecondary">{t("signIn.newHere")}</Text>
          <Button
            variant="link"
            label={t("signIn.createAccount")}
            onPress={() => navigation.navigate("SignUp")}
          />
        </Row>
      </Card>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  logo: { width: 68, height: 68, marginBottom: spacing.sm },
  card: { padding: spacing.xl },
  linkRow: { marginVertical: -spacing.sm },
});
