import { useTranslation } from "react-i18next";
import { getErrorReason } from "../../api/errors";
import type { FormAttempt } from "../../hooks/accounts/useFormAttempt";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import type { ButtonProps } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { SubmitButton } from "../ui/SubmitButton";

interface AttemptButtonProps extends Pick<ButtonProps, "label" | "variant"> {
  attempt: FormAttempt;
}

/** The submit button of a form that talks to Auth, below the reason why the last attempt failed. */
export function AttemptButton({ attempt, label, variant }: AttemptButtonProps) {
  const { t } = useTranslation();
  const { error, isPending, runAttempt } = attempt;
  const reason = getErrorReason(error);
  const isUnreachable = reason === "auth/network-request-failed";
  return (
    <>
      {isUnreachable ? (
        <Notice
          tone="danger"
          icon="cloud-offline"
          title={t("offline.banner")}
          message={getErrorMessage(error)}
        />
      ) : null}
      {error && !isUnreachable ? <Notice tone="danger" title={getErrorMessage(error)} /> : null}
      <SubmitButton
        label={isUnreachable || reason === "timeout" ? t("retry") : label}
        variant={variant}
        busy={isPending}
        onPress={runAttempt}
      />
    </>
  );
}
