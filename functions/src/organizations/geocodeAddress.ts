import type { ParsedInput } from "@commonkeep/domain/operations";
import type { OperationContext } from "../core/types";
import { resolveAddress } from "./resolveAddress";

export function geocodeAddress(
  { address }: ParsedInput<"geocodeAddress">,
  context: OperationContext,
) {
  return resolveAddress(context, address);
}
