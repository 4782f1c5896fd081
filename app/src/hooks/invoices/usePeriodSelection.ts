import { getCalendarRange, getPeriodRange } from "@commonkeep/domain/invoices/paymentPeriods";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatMonth } from "../../components/invoices/invoiceFormatters";
import { useToday } from "../useToday";

/**
 * The periods that totals can be shown for, identified by their labels: the last 12 months (the
 * default), this and last month, the month last opened, and each year back to `firstYear`.
 */
export function usePeriodSelection(firstYear: number) {
  const { t } = useTranslation("invoices");
  const today = useToday();
  const [selectedLabel, selectPeriod] = useState<string>();
  const [openedMonth, setOpenedMonth] = useState<string>();

  const createRelativePeriod = (name: "last12Months" | "thisMonth" | "lastMonth") => ({
    label: t(`periods.${name}`) as string,
    range: getPeriodRange(name, today),
  });
  const createMonthPeriod = (month: string) => ({
    label: formatMonth(month, "monthYear"),
    range: getCalendarRange(`${month}-01`, "month"),
  });
  const createYearPeriod = (year: number) => ({
    label: String(year),
    range: getCalendarRange(`${year}-01-01`, "year"),
  });

  const currentYear = Number(today.slice(0, "yyyy".length));
  const yearCount = Math.max(2, currentYear - firstYear + 1);
  const defaultPeriod = createRelativePeriod("last12Months");
  const periods = [
    defaultPeriod,
    createRelativePeriod("thisMonth"),
    createRelativePeriod("lastMonth"),
    ...(openedMonth ? [createMonthPeriod(openedMonth)] : []),
    ...Array.from({ length: yearCount }, (_, index) => createYearPeriod(currentYear - index)),
  ];

  function selectMonth(month: string) {
    setOpenedMonth(month);
    selectPeriod(createMonthPeriod(month).label);
  }

  const period = periods.find(({ label }) => label === selectedLabel) ?? defaultPeriod;
  return { periods, period, selectPeriod, selectMonth };
}
