import type { Membership } from "@commonkeep/domain/organizations/documents";
import { useTranslation } from "react-i18next";
import { useMemberSearch } from "../../hooks/organizations/useMemberSearch";
import { Column } from "../ui/Layout";
import { QueryView } from "../ui/QueryView";
import { SearchField } from "../ui/SearchField";
import { Sheet } from "../ui/Sheet";
import { ShowMoreButton } from "../ui/ShowMoreButton";
import { MemberRow } from "./MemberRow";

interface MemberPickerSheetProps {
  /** Limits the choice to one property's residents. */
  propertyId?: string;
  /** The sheet stays open until its owner unmounts it. */
  onSelect(membership: Membership): void;
  onClose(): void;
}

function ResidentList({ propertyId, onSelect }: Omit<MemberPickerSheetProps, "onClose">) {
  const { t } = useTranslation("organizations");
  const { searchText, setSearchText, isSearching, members } = useMemberSearch(propertyId);
  const emptyKey = isSearching ? "people.noMatch" : "people.empty";
  return (
    <>
      <SearchField label={t("people.search")} value={searchText} onChange={setSearchText} />
      <QueryView
        compact
        skeleton="row"
        query={{ ...members, data: members.data.filter(({ unit }) => unit !== null) }}
        empty={{
          icon: "people-outline",
          title: t(`${emptyKey}Title`),
          message: t(`${emptyKey}Message`),
        }}
      >
        {(residents) => (
          <Column gap="none">
            {residents.map((membership) => (
              <MemberRow
                key={membership.id}
                membership={membership}
                showsProperty={!propertyId}
                onPress={onSelect}
              />
            ))}
          </Column>
        )}
      </QueryView>
      {members.hasMore ? <ShowMoreButton onPress={members.loadMore} /> : null}
    </>
  );
}

/** Lets a manager choose one of the people who live in the organization. */
export function MemberPickerSheet({ onClose, ...listProps }: MemberPickerSheetProps) {
  const { t } = useTranslation("organizations");
  return (
    <Sheet title={t("people.pickerTitle")} onClose={onClose}>
      <ResidentList {...listProps} />
    </Sheet>
  );
}
