import { useRef, useState } from "react";
import { showErrorToast } from "../stores/overlayStore";

/** Runs `action` one call at a time, ignoring calls made meanwhile, and shows a failure as a toast. */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const [isPending, setIsPending] = useState(false);
  // State changes only on the next render, which a second tap can precede.
  const isPendingRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      showErrorToast(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
