import type { InvoiceLine } from "@commonkeep/domain/invoices/documents";
import { BLANK_LINE, buildLineValues, isBlankLine } from "@commonkeep/domain/invoices/invoiceForm";
import { MAX_LINE_COUNT } from "@commonkeep/domain/invoices/schemas";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNumberSeparators } from "../../hooks/invoices/useAmountParser";
import type { InvoiceFormState } from "../../hooks/invoices/useInvoiceForm";
import { Button } from "../ui/Button";
import { ChoiceChip } from "../ui/ChoiceChips";
import { ScrollingRow } from "../ui/ScrollingRow";
import { Text } from "../ui/Text";

const MAX_SUGGESTION_COUNT = 10;
const MAX_LABEL_LENGTH = 28;

function truncateLabel(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, " "));
  const suffix = characters.length > MAX_LABEL_LENGTH ? "…" : "";
  return characters.slice(0, MAX_LABEL_LENGTH).join("") + suffix;
}

interface AddLineChipsProps {
  form: InvoiceFormState;
  recentLines: readonly InvoiceLine[];
}

/** Adds a blank line, or one of the provider's recent lines that the invoice does not have yet. */
export function AddLineChips({ form: { control, lines }, recentLines }: AddLineChipsProps) {
  const { t } = useTranslation("invoices");
  const separators = useNumberSeparators();
  const values = useWatch({ control, name: "lines" });
  const usedDescriptions = new Set(values.map(({ desc }) => desc.trim().toLowerCase()));
  const suggestions = recentLines
    .filter(({ desc }) => !usedDescriptions.has(desc.toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addRecentLine(line: InvoiceLine) {
    const blankIndex = values.findIndex(isBlankLine);
    const lineValues = buildLineValues(line, separators);
    if (blankIndex >= 0) lines.update(blankIndex, lineValues);
    else lines.append(lineValues, { shouldFocus: false });
  }

  if (values.length >= MAX_LINE_COUNT) {
    return (
      <Text variant="detail" color="textSecondary">
        {t("editor.lineLimit", { count: MAX_LINE_COUNT })}
      </Text>
    );
  }
  return (
    <ScrollingRow>
      <Button
        compact
        variant="tinted"
        icon="add"
        label={t("editor.addLine")}
        onPress={() => lines.append(BLANK_LINE, { focusName: `lines.${values.length}.desc` })}
      />
      {suggestions.map((line) => (
        <ChoiceChip
          key={line.desc}
          label={truncateLabel(line.desc)}
          onPress={() => addRecentLine(line)}
        />
      ))}
    </ScrollingRow>
  );
}
