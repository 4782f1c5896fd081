import { dateRangeSchema } from "@commonkeep/domain/invoices/operations";
import { getPeriodRange, type DateRange } from "@commonkeep/domain/invoices/paymentPeriods";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { useCommunity } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { useServices } from "../../services/useServices";
import { ChoiceChips } from "../ui/ChoiceChips";
import { DateTimeField } from "../ui/DateTimeField";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";

const PRESETS = ["thisMonth", "lastMonth", "thisYear", "lastYear"] as const;

function ExportSheet({ initialRange, onClose }: { initialRange?: DateRange; onClose(): void }) {
  const { t } = useTranslation("invoices");
  const { orgId } = useCommunity();
  const { documentSharing } = useServices();
  const exportPayments = useOperation("exportPayments");
  const today = useToday();
  const [range, setRange] = useState(initialRange ?? getPeriodRange("thisMonth", today));
  const [emptyRange, setEmptyRange] = useState<DateRange>();
  const rangeError = dateRangeSchema.safeParse(range).error?.issues[0]?.message;
  const selectedPreset = PRESETS.find((name) => {
    const { startDate, endDate } = getPeriodRange(name, today);
    return startDate === range.startDate && endDate === range.endDate;
  });

  async function shareExport() {
    const { csv, invoiceCount } = await exportPayments({ orgId, ...range });
    if (invoiceCount === 0) return setEmptyRange(range);
    await documentSharing.shareCsv(t("export.fileName", { ...range }), csv);
    onClose();
  }

  return (
    <Sheet
      title={t("export.title")}
      subtitle={t("export.subtitle")}
      onClose={onClose}
      footer={
        <SubmitButton
          icon="share-outline"
          label={t("export.confirm")}
          disabled={rangeError !== undefined}
          onPress={shareExport}
        />
      }
    >
      {emptyRange === range ? (
        <Notice tone="warning" title={t("export.emptyTitle")} message={t("export.emptyMessage")} />
      ) : null}
      <ChoiceChips
        options={PRESETS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        selection={selectedPreset}
        onSelect={(name) => setRange(getPeriodRange(name, today))}
      />
      <DateTimeField
        mode="date"
        label={t("export.startDate")}
        value={range.startDate}
        onChange={(startDate) => setRange({ ...range, startDate })}
      />
      <DateTimeField
        mode="date"
        label={t("export.endDate")}
        value={range.endDate}
        error={rangeError}
        onChange={(endDate) => setRange({ ...range, endDate })}
      />
    </Sheet>
  );
}

/** The header button that exports the active organization's payments. The range starts as this month by default. */
export function ExportButton({ initialRange }: { initialRange?: DateRange }) {
  const { t } = useTranslation("invoices");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t("export.title")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <ExportSheet initialRange={initialRange} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
