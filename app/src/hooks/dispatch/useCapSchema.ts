import { positiveAmountSchema } from "@commonkeep/domain/common/money";
import { z } from "zod";
import { useAmountParser } from "../invoices/useAmountParser";

/** Returns the schema of a cap as typed in the phone's locale. */
export function useCapSchema() {
  const parseAmount = useAmountParser();
  return z
    .string()
    .transform((text, context) => {
      const { value, error } = parseAmount(text);
      if (value === undefined) context.addIssue({ code: "custom", message: error });
      return value ?? z.NEVER;
    })
    .pipe(positiveAmountSchema);
}
