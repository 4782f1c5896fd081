import { URGENCIES } from "@commonkeep/domain/common/trades";
import { useTranslation } from "react-i18next";
import type { RequestFilters } from "../../api/requests";
import { PropertyChoices } from "../organizations/PropertyChoices";
import { Button } from "../ui/Button";
import { ChoiceChips } from "../ui/ChoiceChips";
import { FieldFrame } from "../ui/FieldFrame";
import { Sheet } from "../ui/Sheet";

interface RequestFilterSheetProps {
  filters: RequestFilters;
  onChange(filters: RequestFilters): void;
  onClose(): void;
}

export function RequestFilterSheet({ filters, onChange, onClose }: RequestFilterSheetProps) {
  const { t } = useTranslation(["requests", "common"]);
  const urgencyOptions = [
    { value: "any" as const, label: t("managerList.anyUrgency") },
    ...[...URGENCIES].reverse().map((value) => ({ value, label: t(`common:urgencies.${value}`) })),
  ];
  return (
    <Sheet
      title={t("managerList.filter")}
      onClose={onClose}
      footer={<Button label={t("managerList.showResults")} onPress={onClose} />}
    >
      <ChoiceChips
        label={t("managerList.urgency")}
        options={urgencyOptions}
        selection={filters.urgency ?? "any"}
        onSelect={(value) => onChange({ ...filters, urgency: value === "any" ? null : value })}
      />
      <FieldFrame label={t("managerList.property")}>
        <PropertyChoices
          selectedId={filters.propertyId}
          onSelect={({ id }) => onChange({ ...filters, propertyId: id })}
          onSelectAll={() => onChange({ ...filters, propertyId: null })}
        />
      </FieldFrame>
    </Sheet>
  );
}
