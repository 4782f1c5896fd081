import { isAnnouncementRecent, type Announcement } from "@commonkeep/domain/community/documents";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow";
import { formatAge } from "../../i18n/formatters";
import { Chip } from "../ui/Chip";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

interface AnnouncementSummaryProps {
  announcement: Pick<Announcement, "title" | "body" | "pinned" | "propertyName" | "createdAt">;
  /** Omit it to show the whole text. */
  maxLineCount?: number;
}

/** The content of an announcement's card, in a list and in the preview. */
export function AnnouncementSummary({ announcement, maxLineCount }: AnnouncementSummaryProps) {
  const { t } = useTranslation("community");
  const now = useNow();
  const { title, body, pinned, propertyName, createdAt } = announcement;
  const isNew = !pinned && isAnnouncementRecent(announcement, now);
  const age = (
    <Text variant="caption" color="textSecondary">
      {formatAge(createdAt, now, true)}
    </Text>
  );
  const hasChips = pinned || isNew || propertyName !== null;

  return (
    <Column gap="sm">
      {hasChips ? (
        <Row>
          <Row gap="sm" wrap fill>
            {pinned ? <Chip label={t("announcement.pinned")} tone="warning" icon="pin" /> : null}
            {isNew ? <Chip label={t("announcement.new")} tone="primary" /> : null}
            {propertyName ? <Chip label={propertyName} icon="business" /> : null}
          </Row>
          {age}
        </Row>
      ) : null}
      <Column gap="xs">
        <Row align="baseline">
          <Text variant="subheading" numberOfLines={maxLineCount} fill>
            {title}
          </Text>
          {hasChips ? null : age}
        </Row>
        <Text color="textSecondary" numberOfLines={maxLineCount}>
          {maxLineCount ? body.replace(/\s+/g, " ") : body}
        </Text>
      </Column>
    </Column>
  );
}
