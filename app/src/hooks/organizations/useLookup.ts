import { useEffect, useEffectEvent, useState } from "react";
import { useIsOffline } from "../../stores/sessionStore";

type Outcome<Result> = { status: "found"; result: Result } | { status: "failed"; error: unknown };

export type Lookup<Result> = (Outcome<Result> | { status: "idle" | "pending" }) & { retry(): void };

/**
 * Calls `fetchResult` once `query` has stayed the same for `delayMs`, and returns the outcome for the
 * current `query` only, so a slow earlier response never replaces a later one. A null `query` is
 * idle, and so is an unanswered one while offline.
 */
export function useLookup<Result>(
  query: string | null,
  fetchResult: (query: string) => Promise<Result>,
  delayMs: number,
): Lookup<Result> {
  const isOffline = useIsOffline();
  const [answer, setAnswer] = useState<{ query: string; outcome: Outcome<Result> }>();
  const outcome = answer?.query === query ? answer.outcome : undefined;
  const pendingQuery = outcome || isOffline ? null : query;

  const fetchOutcome = useEffectEvent((text: string) =>
    fetchResult(text).then(
      (result): Outcome<Result> => ({ status: "found", result }),
      (error: unknown): Outcome<Result> => ({ status: "failed", error }),
    ),
  );

  useEffect(() => {
    if (pendingQuery === null) return undefined;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const nextOutcome = await fetchOutcome(pendingQuery);
      if (isCurrent) setAnswer({ query: pendingQuery, outcome: nextOutcome });
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [pendingQuery, delayMs]);

  return {
    ...(outcome ?? { status: pendingQuery === null ? "idle" : "pending" }),
    retry: () => setAnswer(undefined),
  };
}
