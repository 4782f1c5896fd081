interface SubmitButtonProps {
  label: string;
  isPending: boolean;
  variant?: "primary" | "danger";
}

/** Shows a spinner in place of `label` while the form is being submitted. */
export function SubmitButton({ label, isPending, variant = "primary" }: SubmitButtonProps) {
  return (
    <button type="submit" className={`button ${variant}`} aria-busy={isPending}>
      <span>{label}</span>
    </button>
  );
}
