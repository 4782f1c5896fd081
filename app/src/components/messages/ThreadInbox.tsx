import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOpenChat } from "../../hooks/messages/useOpenChat";
import { useThreads, type ThreadFilterName } from "../../hooks/messages/useThreads";
import { useSession } from "../../hooks/useSession";
import { useOpenTab } from "../../navigation/useStackNavigation";
import { showErrorToast } from "../../stores/overlayStore";
import { useIsOffline } from "../../stores/sessionStore";
import { NotificationBell } from "../notifications/NotificationBell";
import { MemberPickerSheet } from "../organizations/MemberPickerSheet";
import type { EmptyStateProps } from "../ui/EmptyState";
import { TabHeader } from "../ui/Headers";
import { IconButton } from "../ui/IconButton";
import { QueryList } from "../ui/QueryList";
import { Screen } from "../ui/Screen";
import { SearchField } from "../ui/SearchField";
import { SegmentedControl } from "../ui/SegmentedControl";
import { ThreadRow } from "./ThreadRow";

const FILTER_NAMES: Record<"manager" | "provider", ThreadFilterName[]> = {
  manager: ["all", "unread", "member", "job"],
  provider: ["all", "unread"],
};

/** The Messages tab of a manager or a provider. */
export function ThreadInbox() {
  const { t } = useTranslation("messages");
  const { organization, providerProfile } = useSession();
  const role = organization ? "manager" : "provider";
  const isOffline = useIsOffline();
  const openChat = useOpenChat();
  const openTab = useOpenTab();
  const [filterName, setFilterName] = useState<ThreadFilterName>("all");
  const [searchText, setSearchText] = useState("");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const threads = useThreads(filterName, searchText);
  const isFiltered = filterName !== "all" || searchText !== "";
  const hasNoThreads = !isFiltered && threads.status === "ready" && threads.data.length === 0;

  function getEmptyState(): EmptyStateProps {
    if (isFiltered) {
      const name = filterName === "unread" && searchText === "" ? "unread" : "filtered";
      return {
        icon: name === "unread" ? "checkmark-done" : "search",
        title: t(`emptyList.${name}.title`),
        message: t(`emptyList.${name}.message`),
      };
    }
    return {
      icon: "chatbubbles-outline",
      title: t(`emptyList.${role}.title`),
      message: t(`emptyList.${role}.message`),
      action: {
        label: t(`emptyList.${role}.action`),
        requiresNetwork: organization !== undefined,
        onPress: () => (organization ? setIsPickerOpen(true) : openTab("Offers")),
      },
    };
  }

  const actions = (
    <>
      <NotificationBell />
      {organization ? (
        <IconButton
          label={t("newMessage")}
          icon="create-outline"
          variant="primary"
          disabled={isOffline}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : null}
    </>
  );
  const filters = (
    <>
      <SearchField label={t(`search.${role}`)} value={searchText} onChange={setSearchText} />
      <SegmentedControl<ThreadFilterName>
        options={FILTER_NAMES[role].map((value) => ({ value, label: t(`filters.${value}`) }))}
        value={filterName}
        onChange={setFilterName}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t("title")}
          subtitle={organization?.name ?? providerProfile?.businessName}
          actions={actions}
        />
      }
    >
      <QueryList
        grouped
        query={threads}
        header={hasNoThreads ? null : filters}
        empty={getEmptyState()}
        renderItem={(thread) => <ThreadRow thread={thread} />}
      />
      {isPickerOpen ? (
        <MemberPickerSheet
          onClose={() => setIsPickerOpen(false)}
          onSelect={({ orgId, userId }) => {
            setIsPickerOpen(false);
            openChat({ orgId, memberId: userId }).catch(showErrorToast);
          }}
        />
      ) : null}
    </Screen>
  );
}
