import { listChangedFields } from "@commonkeep/domain/diagnosis/diagnosisState";
import type { Classification, DiagnosisEdit } from "@commonkeep/domain/diagnosis/documents";
import { joinDetails } from "../../i18n/formatters";
import { i18n } from "../../i18n/i18n";

const t = i18n.getFixedT(null, "diagnosis");

export function formatPercent(fraction: number): string {
  return t("percent", { value: Math.round(fraction * 100) });
}

function formatChoices({ category, urgency, suggestedTrade }: Classification) {
  return {
    category: i18n.t(`categories.${category}`),
    urgency: i18n.t(`urgencies.${urgency}`),
    suggestedTrade: i18n.t(`trades.${suggestedTrade}`),
  };
}

/** "Plumbing · High · Plumber" */
export function formatClassification(classification: Classification): string {
  return joinDetails(...Object.values(formatChoices(classification)));
}

/** Returns one line for each thing that the manager changed. */
export function describeEdit({ before, after }: DiagnosisEdit): string[] {
  if (!before) return [t("history.classified", { summary: formatClassification(after) })];
  const changes = listChangedFields(before, after).map((field) =>
    field === "likelyCause"
      ? t("history.causeChanged")
      : t("history.changed", {
          label: t(`fields.${field}`),
          before: formatChoices(before)[field],
          after: formatChoices(after)[field],
        }),
  );
  return changes.length > 0 ? changes : [t("history.confirmed")];
}
