import { useTranslation } from "react-i18next";
import type { RequestFilters } from "../../api/requests";
import { selectProperty } from "../../api/session";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";

interface ActiveFilterChipsProps {
  filters: RequestFilters;
  onChange(filters: RequestFilters): void;
}

function FilterChip({ label, onRemove }: { label: string; onRemove(): void }) {
  const { t } = useTranslation("requests");
  return (
    <Button
      compact
      variant="tinted"
      icon="close"
      label={label}
      accessibleName={t("managerList.removeFilter", { label })}
      onPress={onRemove}
    />
  );
}

/** One removable chip per filter. Renders nothing without filters. */
export function ActiveFilterChips({ filters, onChange }: ActiveFilterChipsProps) {
  const { t } = useTranslation(["requests", "common"]);
  const { propertyId, urgency } = filters;
  const property = useLiveDocument(propertyId ? selectProperty(propertyId) : null);
  if (!propertyId && !urgency) return null;
  return (
    <Row gap="sm" wrap>
      {propertyId ? (
        <FilterChip
          label={property.data?.name ?? t("managerList.property")}
          onRemove={() => onChange({ ...filters, propertyId: null })}
        />
      ) : null}
      {urgency ? (
        <FilterChip
          label={t(`common:urgencies.${urgency}`)}
          onRemove={() => onChange({ ...filters, urgency: null })}
        />
      ) : null}
    </Row>
  );
}
