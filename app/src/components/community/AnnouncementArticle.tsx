import type { Announcement } from "@commonkeep/domain/community/documents";
import { useTranslation } from "react-i18next";
import { formatAge, formatDayAndTime, joinDetails } from "../../i18n/formatters";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Column, Divider, Row } from "../ui/Layout";
import { LinkedText } from "../ui/LinkedText";
import { Text } from "../ui/Text";

export function AnnouncementArticle({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation("community");
  const { title, body, pinned, propertyName, authorName, createdAt, editedAt } = announcement;
  return (
    <Card gap="lg">
      <Column gap="sm">
        {pinned || propertyName ? (
          <Row gap="sm" wrap>
            {pinned ? <Chip label={t("announcement.pinned")} tone="warning" icon="pin" /> : null}
            {propertyName ? <Chip label={propertyName} icon="business" /> : null}
          </Row>
        ) : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      <Row>
        <Avatar name={authorName} />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{authorName}</Text>
          <Text variant="detail" color="textSecondary">
            {joinDetails(
              formatDayAndTime(createdAt),
              editedAt && t("announcement.edited", { age: formatAge(editedAt, new Date(), true) }),
            )}
          </Text>
        </Column>
      </Row>
      <Divider />
      <LinkedText selectable text={body} />
    </Card>
  );
}
