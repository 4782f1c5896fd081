import type { OperationInput, OperationName } from "@commonkeep/domain/operations";
import { useCallback } from "react";
import { callOperation } from "../api/client";
import { useServices } from "../services/useServices";

/** Returns a stable function that calls the server operation `name`. */
export function useOperation<Name extends OperationName>(name: Name) {
  const { firebase } = useServices();
  return useCallback(
    (input: OperationInput<Name>) => callOperation(firebase, name, input),
    [firebase, name],
  );
}
