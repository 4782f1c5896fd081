import { MAX_REASON_LENGTH, reasonSchema } from "@commonkeep/domain/common/schemas";
import type { Organization } from "@commonkeep/domain/organizations/documents";
import { useId, useState } from "react";
import { ConfirmDialog } from "./ConfirmDialog";
import { ErrorMessage } from "./ErrorMessage";

interface DeclineDialogProps {
  application: Organization;
  onDecline(reason: string): Promise<void>;
  onClose(): void;
}

export function DeclineDialog({ application, onDecline, onClose }: DeclineDialogProps) {
  const errorId = useId();
  const [text, setText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reason = reasonSchema.safeParse(text).data;
  const isInvalid = isSubmitted && reason === undefined;

  async function submitReason() {
    setIsSubmitted(true);
    if (reason !== undefined) await onDecline(reason);
  }

  return (
    <ConfirmDialog
      title={`Decline ${application.name}?`}
      message={`${application.applicantName} will see your reason, and can edit the details and apply again.`}
      confirmLabel="Decline"
      variant="danger"
      onConfirm={submitReason}
      onClose={onClose}
    >
      <label className="field">
        Reason
        <textarea
          rows={4}
          maxLength={MAX_REASON_LENGTH}
          aria-invalid={isInvalid}
          aria-describedby={isInvalid ? errorId : undefined}
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
      </label>
      <ErrorMessage id={errorId} message={isInvalid ? "Enter at least 5 characters." : null} />
    </ConfirmDialog>
  );
}
