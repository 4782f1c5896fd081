import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectProperties } from "../../api/session";
import { NotificationBell } from "../../components/notifications/NotificationBell";
import { RequestFilterSheet } from "../../components/requests/RequestFilterSheet";
import { RequestListControls } from "../../components/requests/RequestListControls";
import { RequestRow } from "../../components/requests/RequestRow";
import type { EmptyStateProps } from "../../components/ui/EmptyState";
import { TabHeader } from "../../components/ui/Headers";
import { IconButton } from "../../components/ui/IconButton";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import {
  useManagerRequests,
  type RequestListOptions,
} from "../../hooks/requests/useManagerRequests";
import { useCount } from "../../hooks/useCount";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useNow } from "../../hooks/useNow";
import { useCommunity } from "../../hooks/useSession";

const SEARCH_DELAY_MS = 300;

const INITIAL_OPTIONS: RequestListOptions = {
  segment: "needsYou",
  group: null,
  filters: { propertyId: null, urgency: null },
  searchText: "",
};

const EMPTY_ICONS = {
  needsYou: "checkmark-done-outline",
  active: "construct-outline",
  closed: "archive-outline",
  filtered: "options-outline",
  search: "search-outline",
} as const;

function getEmptyKind({ segment, group, filters, searchText }: RequestListOptions) {
  if (searchText.trim()) return "search";
  return group || filters.propertyId || filters.urgency ? "filtered" : segment;
}

export function ManagerRequestsScreen() {
  const { t } = useTranslation("requests");
  const navigation = useNavigation();
  const { orgId, organization } = useCommunity();
  const now = useNow();
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const searchText = useDebouncedValue(options.searchText, SEARCH_DELAY_MS);
  const query = useManagerRequests({ ...options, searchText });
  const hasSeveralProperties = (useCount(selectProperties(orgId)) ?? 1) > 1;

  const changeOptions = (change: Partial<RequestListOptions>) =>
    setOptions((current) => ({ ...current, ...change }));
  const emptyKind = getEmptyKind({ ...options, searchText });
  const clearAction = {
    label: t("managerList.clearFilters"),
    onPress: () => changeOptions({ filters: INITIAL_OPTIONS.filters, group: null }),
  };
  const empty: EmptyStateProps = {
    icon: EMPTY_ICONS[emptyKind],
    title: t(`managerList.empty.${emptyKind}.title`),
    message: t(`managerList.empty.${emptyKind}.message`),
    action: emptyKind === "filtered" ? clearAction : undefined,
  };

  const actions = (
    <>
      <IconButton
        label={t("managerList.filter")}
        icon="options-outline"
        onPress={() => setIsFilterOpen(true)}
      />
      <NotificationBell />
      <IconButton
        label={t("newRequest")}
        icon="add"
        variant="primary"
        onPress={() => navigation.navigate("NewRequest")}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t("title")} subtitle={organization.name} actions={actions} />}
    >
      <QueryList
        query={query}
        empty={empty}
        header={
          <RequestListControls
            options={options}
            countRefreshKey={query.data.map(({ id, pendingAction }) => id + pendingAction).join()}
            onChange={changeOptions}
          />
        }
        renderItem={(request) => (
          <RequestRow
            request={request}
            audience="manager"
            now={now}
            showsProperty={hasSeveralProperties}
          />
        )}
      />
      {isFilterOpen ? (
        <RequestFilterSheet
          filters={options.filters}
          onChange={(filters) => changeOptions({ filters })}
          onClose={() => setIsFilterOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
