import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SEGMENTS, type RequestListOptions } from "../../hooks/requests/useManagerRequests";
import { useBackHandler } from "../../hooks/useBackHandler";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { SearchField } from "../ui/SearchField";
import { SegmentedControl } from "../ui/SegmentedControl";
import { ActionCounts } from "./ActionCounts";
import { ActiveFilterChips } from "./ActiveFilterChips";

interface RequestListControlsProps {
  options: RequestListOptions;
  countRefreshKey: string;
  onChange(change: Partial<RequestListOptions>): void;
}

/** The counts and segments above a manager's list, or the search field in their place. */
export function RequestListControls({
  options,
  countRefreshKey,
  onChange,
}: RequestListControlsProps) {
  const { t } = useTranslation("requests");
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function closeSearch() {
    setIsSearchOpen(false);
    onChange({ searchText: "" });
  }

  useBackHandler(useIsFocused() && isSearchOpen ? closeSearch : undefined);

  return (
    <>
      {isSearchOpen ? (
        <Row gap="sm">
          <IconButton
            label={t("managerList.closeSearch")}
            icon="arrow-back"
            onPress={closeSearch}
          />
          <SearchField
            fill
            autoFocus
            label={t("managerList.searchField")}
            value={options.searchText}
            onChange={(searchText) => onChange({ searchText })}
          />
        </Row>
      ) : (
        <>
          <ActionCounts
            filters={options.filters}
            selectedGroup={options.group}
            refreshKey={countRefreshKey}
            onSelect={(group) => onChange({ segment: "needsYou", group })}
          />
          <Row gap="sm">
            <Column fill>
              <SegmentedControl
                options={SEGMENTS.map((value) => ({
                  value,
                  label: t(`managerList.segments.${value}`),
                }))}
                value={options.segment}
                onChange={(segment) => onChange({ segment, group: null })}
              />
            </Column>
            <IconButton
              label={t("managerList.search")}
              icon="search"
              onPress={() => setIsSearchOpen(true)}
            />
          </Row>
        </>
      )}
      <ActiveFilterChips filters={options.filters} onChange={(filters) => onChange({ filters })} />
    </>
  );
}
