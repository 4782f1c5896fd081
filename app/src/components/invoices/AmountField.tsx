import { formatMoney } from "@commonkeep/domain/common/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAmountParser } from "../../hooks/invoices/useAmountParser";
import { TextField, type TextFieldProps } from "../ui/TextField";
import { getCurrencySymbol } from "./getCurrencySymbol";

export const MAX_AMOUNT_TEXT_LENGTH = 20;

/** Text whose value nobody could misread. */
const PLAIN_AMOUNT = /^(0|[1-9]\d*)(\.\d{0,2})?$/;

interface AmountFieldProps extends TextFieldProps {
  value: string;
  currency: string;
}

/** A field for an amount as people type it. It shows how the text was read, or after editing why it cannot be. */
export function AmountField({ value, currency, error, hint, ...props }: AmountFieldProps) {
  const { t } = useTranslation("invoices");
  const parseAmount = useAmountParser();
  const [isFocused, setIsFocused] = useState(false);
  const parsed = parseAmount(value);
  const parseError = isFocused || parsed.error === "required" ? undefined : parsed.error;
  const reading =
    parsed.value && !PLAIN_AMOUNT.test(value)
      ? t("readAs", { value: formatMoney(parsed.value, currency) })
      : undefined;

  return (
    <TextField
      placeholder="0.00"
      {...props}
      value={value}
      prefix={getCurrencySymbol(currency)}
      keyboardType="decimal-pad"
      returnKeyType="done"
      textAlign="right"
      maxLength={MAX_AMOUNT_TEXT_LENGTH}
      hint={reading ?? hint}
      error={error ?? parseError}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
