import type { DateRange } from "@commonkeep/domain/invoices/paymentPeriods";
import {
  summarizePayments,
  type PaymentSummary,
} from "@commonkeep/domain/invoices/summarizePayments";
import { useMemo } from "react";
import { selectMonthlyTotals } from "../../api/invoices";
import { useLiveQuery, type LiveResult } from "../useLiveQuery";
import { useCommunity } from "../useSession";

/** Returns what the active organization paid in the months of a range, from the server's running totals. */
export function usePaymentSummary({ startDate, endDate }: DateRange): LiveResult<PaymentSummary> {
  const { orgId } = useCommunity();
  const totals = useLiveQuery(selectMonthlyTotals(orgId, { startDate, endDate }));
  const summary = useMemo(
    () => summarizePayments(totals.data, { startDate, endDate }),
    [totals.data, startDate, endDate],
  );
  return { ...totals, data: summary };
}
