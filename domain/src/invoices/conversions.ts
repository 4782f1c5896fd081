import Big from "big.js";
import type { Money } from "../common/money";

/** `"45.50"` gives 4550. */
export function convertToCents(amount: Money): number {
  return Big(amount).times(100).toNumber();
}

/** 4550 gives `"45.50"`. */
export function convertFromCents(cents: number): Money {
  return Big(cents).div(100).toFixed(2);
}

/** `"0.0825"` gives `"8.25"`. */
export function convertToPercent(fraction: string): string {
  return Big(fraction).times(100).toFixed();
}

/** `"8.25"` gives `"0.0825"`. */
export function convertFromPercent(percent: string): string {
  return Big(percent).div(100).toFixed();
}
