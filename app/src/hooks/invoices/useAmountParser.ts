import {
  parseAmount,
  type AmountKind,
  type NumberSeparators,
} from "@commonkeep/domain/invoices/parseAmount";
import { getLocales } from "expo-localization";
import { useCallback, useState } from "react";

/** Returns the separators of the phone's locale. They stay fixed while the screen is open, so typed text keeps its value. */
export function useNumberSeparators(): NumberSeparators {
  const [separators] = useState(() => {
    const [{ decimalSeparator, digitGroupingSeparator }] = getLocales();
    return { decimalSeparator, digitGroupingSeparator };
  });
  return separators;
}

/** Returns `parseAmount` for the phone's locale. */
export function useAmountParser() {
  const separators = useNumberSeparators();
  return useCallback(
    (text: string, kind?: AmountKind) => parseAmount(text, separators, kind),
    [separators],
  );
}
