import type { Membership } from "@commonkeep/domain/organizations/documents";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { MemberActionSheet } from "../../components/organizations/MemberActionSheet";
import { MemberRow } from "../../components/organizations/MemberRow";
import { PropertyField } from "../../components/organizations/PropertyField";
import { UnitSheet } from "../../components/organizations/UnitSheet";
import { StackHeader } from "../../components/ui/Headers";
import { IconButton } from "../../components/ui/IconButton";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SearchField } from "../../components/ui/SearchField";
import { useFirstProperty } from "../../hooks/organizations/useFirstProperty";
import { useMemberSearch } from "../../hooks/organizations/useMemberSearch";
import { useCommunity } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

export function PeopleScreen() {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const { organization } = useCommunity();
  const [propertyId, setPropertyId] = useState(useRouteParams<"People">()?.propertyId);
  const hasSeveralProperties = useFirstProperty().hasSeveral;
  const { searchText, setSearchText, isSearching, members } = useMemberSearch(propertyId);
  const [selectedMember, setSelectedMember] = useState<Membership | null>(null);
  const [editedMember, setEditedMember] = useState<Membership | null>(null);

  const showsProperty = hasSeveralProperties && !propertyId;
  const renderMember = useCallback(
    (membership: Membership) => (
      <MemberRow
        membership={membership}
        showsProperty={showsProperty}
        onPress={setSelectedMember}
      />
    ),
    [showsProperty],
  );
  const invite = {
    label: t("invites.title"),
    onPress: () => navigation.navigate("Invites", { propertyId }),
  };
  const emptyKey = isSearching ? "people.noMatch" : "people.empty";

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t("people.title")}
          subtitle={organization.name}
          actions={<IconButton variant="primary" icon="person-add" {...invite} />}
        />
      }
    >
      <QueryList
        grouped
        query={members}
        renderItem={renderMember}
        header={
          <>
            <SearchField label={t("people.search")} value={searchText} onChange={setSearchText} />
            {hasSeveralProperties ? (
              <PropertyField
                allLabel={t("people.allProperties")}
                propertyId={propertyId}
                onChange={setPropertyId}
              />
            ) : null}
          </>
        }
        empty={{
          icon: isSearching ? "search-outline" : "people-outline",
          title: t(`${emptyKey}Title`),
          message: t(`${emptyKey}Message`),
          action: isSearching ? undefined : invite,
        }}
      />
      {selectedMember ? (
        <MemberActionSheet
          membership={selectedMember}
          onEditUnit={() => setEditedMember(selectedMember)}
          onClose={() => setSelectedMember(null)}
        />
      ) : null}
      {editedMember ? (
        <UnitSheet membership={editedMember} onClose={() => setEditedMember(null)} />
      ) : null}
    </Screen>
  );
}
