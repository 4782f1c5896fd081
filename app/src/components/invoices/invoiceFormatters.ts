import { formatMoney } from "@commonkeep/domain/common/money";
import { convertFromCents } from "@commonkeep/domain/invoices/conversions";
import { formatDate } from "../../i18n/formatters";

export function formatCents(cents: number, currency: string): string {
  return formatMoney(convertFromCents(cents), currency);
}

/** Formats a `yyyy-mm` month as "January", "Jan" or "January 2027". */
export function formatMonth(month: string, style: "month" | "shortMonth" | "monthYear"): string {
  if (style !== "monthYear") return formatDate(`${month}-01`, style);
  return `${formatMonth(month, "month")} ${month.slice(0, "yyyy".length)}`;
}
