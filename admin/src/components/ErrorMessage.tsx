/** Renders nothing without a `message`. */
export function ErrorMessage({ id, message }: { id?: string; message: string | null }) {
  if (!message) return null;
  return (
    <p id={id} role="alert" className="error-message">
      {message}
    </p>
  );
}
