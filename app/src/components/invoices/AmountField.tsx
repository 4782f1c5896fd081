import { formatMoney } from "@commonkeep/domain/common/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAmountParser } from "../../hooks/invoices/useAmountParser";
import { TextField, type TextFieldProps } from "../ui/TextField";
import { getCurrencySymbol } from "./getCurrencySymbol";
import { isPlainNumber, NUMBER_INPUT_PROPS } from "./numberInput";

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
    parsed.value && !isPlainNumber(value)
      ? t("readAs", { value: formatMoney(parsed.value, currency) })
      : undefined;

  return (
    <TextField
      {...NUMBER_INPUT_PROPS}
      placeholder="0.00"
      {...props}
      value={value}
      prefix={getCurrencySymbol(currency)}
      hint={reading ?? hint}
      error={error ?? parseError}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
