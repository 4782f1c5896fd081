import { useState } from "react";
import { useAsyncAction } from "../useAsyncAction";

/** Runs `submit` one call at a time and keeps its failure, for a form that shows it in place of a toast. */
export function useFormAttempt(submit: () => Promise<unknown>) {
  const [error, setError] = useState<unknown>(null);
  const { runAction, isPending } = useAsyncAction(async () => {
    setError(null);
    await submit().catch(setError);
  });
  return { runAttempt: () => runAction(), isPending, error };
}

export type FormAttempt = ReturnType<typeof useFormAttempt>;
