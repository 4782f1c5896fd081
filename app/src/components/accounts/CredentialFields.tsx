import { useState } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField, type TextFieldProps } from "../ui/TextField";

interface CredentialFieldProps<Values extends FieldValues, Output> extends Pick<
  TextFieldProps,
  "hint" | "returnKeyType" | "submitBehavior" | "onSubmitEditing"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function DisplayNameField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  const { t } = useTranslation("accounts");
  return <FormTextField label={t("name")} autoComplete="name" autoCapitalize="words" {...props} />;
}

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  const { t } = useTranslation("accounts");
  return (
    <FormTextField
      label={t("email")}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with a `username` field only.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: CredentialFieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation("accounts");
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t("password")}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      action={{
        label: t(isVisible ? "hidePassword" : "showPassword"),
        icon: isVisible ? "eye-off-outline" : "eye-outline",
        onPress: () => setIsVisible(!isVisible),
      }}
      {...props}
    />
  );
}
