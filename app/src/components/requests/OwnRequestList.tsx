import { useTranslation } from "react-i18next";
import { useOwnRequests } from "../../hooks/requests/useOwnRequests";
import { useNow } from "../../hooks/useNow";
import { Column } from "../ui/Layout";
import { QueryList } from "../ui/QueryList";
import { SectionHeader } from "../ui/SectionHeader";
import { RequestRow } from "./RequestRow";

export function OwnRequestList({ onReport }: { onReport(): void }) {
  const { t } = useTranslation("requests");
  const query = useOwnRequests();
  const now = useNow();
  return (
    <QueryList
      query={query}
      empty={{
        icon: "construct-outline",
        title: t("ownList.emptyTitle"),
        message: t("ownList.emptyMessage"),
        action: { label: t("reportIssue"), onPress: onReport },
      }}
      renderItem={({ request, section }) => (
        <Column>
          {section ? <SectionHeader title={t(`ownList.${section}`)} /> : null}
          <RequestRow request={request} audience="resident" now={now} />
        </Column>
      )}
    />
  );
}
