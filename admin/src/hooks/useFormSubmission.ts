import { useRef, useState, type FormEvent } from "react";
import { getErrorMessage } from "../api/getErrorMessage";

/** Submits a form one call at a time. A failure becomes `errorMessage`, and the fields keep their text. */
export function useFormSubmission(submit: (fields: FormData) => Promise<unknown>) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State changes only on the next render, which a second click can precede.
  const isPendingRef = useRef(false);

  async function handleSubmit(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await submit(new FormData(event.currentTarget));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { handleSubmit, isPending, errorMessage };
}
