import { useEffect, useId, useRef, type ReactNode } from "react";
import { useFormSubmission } from "../hooks/useFormSubmission";
import { ErrorMessage } from "./ErrorMessage";
import { SubmitButton } from "./SubmitButton";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  variant?: "primary" | "danger";
  /** Form fields. */
  children?: ReactNode;
  /** A rejection is shown in the dialog. */
  onConfirm(): Promise<void>;
  onClose(): void;
}

/** A modal dialog, open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  variant,
  children,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const { handleSubmit, isPending, errorMessage } = useFormSubmission(onConfirm);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} className="card" aria-labelledby={titleId} onClose={onClose}>
      <form className="stack" onSubmit={handleSubmit}>
        <h2 id={titleId}>{title}</h2>
        <p className="secondary">{message}</p>
        {children}
        <ErrorMessage message={errorMessage} />
        <div className="actions">
          <button type="button" className="button" onClick={() => dialogRef.current?.close()}>
            Cancel
          </button>
          <SubmitButton label={confirmLabel} variant={variant} isPending={isPending} />
        </div>
      </form>
    </dialog>
  );
}
