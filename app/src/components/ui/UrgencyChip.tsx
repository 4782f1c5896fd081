import type { Urgency } from "@commonkeep/domain/common/trades";
import { useTranslation } from "react-i18next";
import { Chip, type ChipProps } from "./Chip";

const APPEARANCES: Record<Urgency, Omit<ChipProps, "label">> = {
  low: { tone: "neutral", icon: "arrow-down" },
  normal: { tone: "neutral" },
  high: { tone: "warning", icon: "arrow-up" },
  emergency: { tone: "danger", icon: "warning" },
};

export function UrgencyChip({ urgency }: { urgency: Urgency }) {
  const { t } = useTranslation();
  return <Chip label={t(`urgencies.${urgency}`)} {...APPEARANCES[urgency]} />;
}
