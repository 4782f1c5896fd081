import {
  operations,
  type OperationName,
  type OperationOutput,
} from "@commonkeep/domain/operations";
import type { z } from "zod";
import { operationHandlers } from "../registry";
import { createRefusal } from "./refusals";
import type { OperationContext } from "./types";

const MAX_REPORTED_ISSUE_COUNT = 5;

export function isOperationName(name: string): name is OperationName {
  return Object.hasOwn(operations, name);
}

/** Validates `rawInput` against the operation's schema and runs its handler. */
export async function executeOperation<Name extends OperationName>(
  name: Name,
  rawInput: unknown,
  context: OperationContext,
): Promise<OperationOutput<Name>> {
  const schema: z.ZodType = operations[name].input;
  const result = schema.safeParse(rawInput);
  if (!result.success) {
    const issues = result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map((issue) => `${issue.path.join(".") || "input"}: ${issue.message}`);
    throw createRefusal("invalid_input", `Invalid input for ${name}. ${issues.join("; ")}`);
  }
  const handler = operationHandlers[name] as (
    input: unknown,
    context: OperationContext,
  ) => Promise<OperationOutput<Name>>;
  return handler(result.data, context);
}
