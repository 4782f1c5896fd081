import type { OperationInput, OperationName, OperationOutput } from "@commonkeep/domain/operations";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { getErrorReason } from "../api/errors";
import { useIsOffline } from "../stores/sessionStore";
import type { LiveResult } from "./useLiveQuery";
import { useOperation } from "./useOperation";

interface ResultState<Output> extends Pick<LiveResult<Output | undefined>, "status" | "data"> {
  inputKey: string;
}

/**
 * Calls the operation `name` for its result, in the shape that `QueryView` renders. It calls again
 * when `input` or `refreshKey` changes and on reconnecting. A null `input` stays `loading`.
 */
export function useOperationResult<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name> | null,
  refreshKey?: unknown,
): LiveResult<OperationOutput<Name> | undefined> {
  type State = ResultState<OperationOutput<Name>>;
  const callOperation = useOperation(name);
  const isOffline = useIsOffline();
  const inputKey = JSON.stringify(input);
  const [state, setState] = useState<State>();
  const [attemptCount, setAttemptCount] = useState(0);

  const fetchState = useEffectEvent(async (): Promise<State | undefined> => {
    if (input === null) return undefined;
    try {
      return { inputKey, status: "ready", data: await callOperation(input) };
    } catch (error) {
      const status = getErrorReason(error) === "forbidden" ? "unavailable" : "error";
      return { inputKey, status, data: undefined };
    }
  });

  useEffect(() => {
    if (isOffline) return undefined;
    let isActive = true;
    void fetchState().then((nextState) => {
      if (isActive) setState(nextState);
    });
    return () => {
      isActive = false;
    };
  }, [inputKey, refreshKey, isOffline, attemptCount]);

  const retry = useCallback(() => {
    setState(undefined);
    setAttemptCount((count) => count + 1);
  }, []);

  const currentState = state?.inputKey === inputKey ? state : undefined;
  return {
    status: currentState?.status ?? "loading",
    data: currentState?.data,
    mirroredAt: null,
    retry,
  };
}
