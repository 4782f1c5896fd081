import { useTranslation } from "react-i18next";
import { useIsOffline } from "../../stores/sessionStore";
import { Button, type ButtonProps } from "./Button";

/** A button that writes to the server, and so is disabled offline. */
export function SubmitButton({ disabled, hint, ...props }: ButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Button
      {...props}
      disabled={disabled || isOffline}
      hint={isOffline ? t("offline.actionHint") : hint}
    />
  );
}
