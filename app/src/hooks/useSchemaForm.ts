import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { describeValidationIssue } from "../i18n/getErrorMessage";

/** A react-hook-form form that validates with a domain `schema`. `handleSubmit` passes on the parsed output. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeValidationIssue } as never),
    defaultValues,
    mode: "onSubmit",
  });
}
