import { useState } from "react";
import isEqual from "react-fast-compare";

/** Returns `value` with an identity that changes only when its content does, for use as an effect's dependency. */
export function useStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
