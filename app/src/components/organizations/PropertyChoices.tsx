import type { Property } from "@commonkeep/domain/organizations/documents";
import { useTranslation } from "react-i18next";
import { selectProperties } from "../../api/session";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { ChoiceChip } from "../ui/ChoiceChips";
import { Row } from "../ui/Layout";
import { QueryView } from "../ui/QueryView";
import { ShowMoreButton } from "../ui/ShowMoreButton";

interface PropertyChoicesProps {
  selectedId: string | null;
  onSelect(property: Property): void;
  /** Adds "All properties" as the first choice. */
  onSelectAll?(): void;
}

/** The organization's properties as a single choice, page by page. */
export function PropertyChoices({ selectedId, onSelect, onSelectAll }: PropertyChoicesProps) {
  const { t } = useTranslation("organizations");
  const query = useLiveQuery(selectProperties(useCommunity().orgId));
  return (
    <QueryView compact skeleton="row" query={query}>
      {(properties) => (
        <Row gap="sm" wrap role="radiogroup">
          {onSelectAll ? (
            <ChoiceChip
              role="radio"
              label={t("people.allProperties")}
              selected={selectedId === null}
              onPress={onSelectAll}
            />
          ) : null}
          {properties.map((property) => (
            <ChoiceChip
              key={property.id}
              role="radio"
              label={property.name}
              selected={property.id === selectedId}
              onPress={() => onSelect(property)}
            />
          ))}
          {query.hasMore ? <ShowMoreButton onPress={query.loadMore} /> : null}
        </Row>
      )}
    </QueryView>
  );
}
