import type { Announcement } from "@commonkeep/domain/community/documents";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useCommunity } from "../../hooks/useSession";
import { formatAge, joinDetails } from "../../i18n/formatters";
import { PressableCard } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { AnnouncementSummary } from "./AnnouncementSummary";
import { formatDelivery } from "./formatDelivery";

export const AnnouncementCard = memo(function AnnouncementCard({
  announcement,
}: {
  announcement: Announcement;
}) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const { isManager } = useCommunity();
  const { id, title, pinned, pushed, createdAt } = announcement;
  return (
    <PressableCard
      gap="sm"
      label={joinDetails(
        title,
        pinned && t("announcement.pinned"),
        formatAge(createdAt, new Date(), true),
      )}
      onPress={() => navigation.navigate("AnnouncementDetail", { announcementId: id })}
    >
      <AnnouncementSummary announcement={announcement} maxLineCount={2} />
      {isManager ? (
        <Row gap="xs">
          <Icon
            name={pushed ? "notifications-outline" : "people-outline"}
            size={14}
            color="textSecondary"
          />
          <Text variant="caption" color="textSecondary" fill>
            {formatDelivery(announcement)}
          </Text>
        </Row>
      ) : null}
    </PressableCard>
  );
});
