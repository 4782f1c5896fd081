import { toNestErrors } from "@hookform/resolvers";
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
} from "react-hook-form";
import type { z } from "zod";
import { describeValidationIssue } from "../i18n/getErrorMessage";

/**
 * Reports the first issue of each field. Metro resolves `@hookform/resolvers/zod` to its CommonJS
 * build, so importing `zodResolver` would bundle react-hook-form a second time.
 */
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const result = await schema.safeParseAsync(values, { error: describeValidationIssue });
    if (result.success) return { values: result.data, errors: {} };
    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues)
      errorsByPath[path.join(".")] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** A react-hook-form form that validates with a domain `schema`. `handleSubmit` passes on the parsed output. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  return useForm<Input, unknown, Output>({
    resolver: createResolver(schema),
    defaultValues,
    mode: "onSubmit",
  });
}
