import type {
  CommunityEvent,
  EventChange,
  EventRevision,
} from "@commonkeep/domain/community/documents";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { selectEventRevisions } from "../../api/community";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { formatDayAndTime } from "../../i18n/formatters";
import { spacing } from "../../theme/scales";
import { IconBox } from "../ui/IconBox";
import { Column, Row } from "../ui/Layout";
import { ListGroup } from "../ui/ListRow";
import { QueryView } from "../ui/QueryView";
import { SectionHeader } from "../ui/SectionHeader";
import { ShowMoreButton } from "../ui/ShowMoreButton";
import { Text } from "../ui/Text";
import { formatDateAndHours } from "./eventFormatters";

const KIND_ICONS = {
  created: { icon: "add", tone: "primary" },
  edited: { icon: "create-outline", tone: "info" },
  cancelled: { icon: "close", tone: "danger" },
} as const;

function ChangeDetails({ change, timeZone }: { change: EventChange; timeZone: string }) {
  const { t } = useTranslation("community");
  const formatSide = (side: "from" | "to") =>
    change.field === "time"
      ? formatDateAndHours(change[side], timeZone)
      : (change[side] ?? t("history.blank"));
  return (
    <Column gap="none">
      <Text variant="label">{t(`history.fields.${change.field}`)}</Text>
      <Text variant="detail" color="textSecondary">
        {t("history.from", { value: formatSide("from") })}
      </Text>
      <Text variant="detail">{t("history.to", { value: formatSide("to") })}</Text>
    </Column>
  );
}

const RevisionRow = memo(function RevisionRow({
  revision: { kind, changes, actorName, createdAt },
  timeZone,
}: {
  revision: EventRevision;
  timeZone: string;
}) {
  const { t } = useTranslation("community");
  return (
    <Row align="flex-start" style={styles.row}>
      <IconBox {...KIND_ICONS[kind]} round />
      <Column gap="sm" fill>
        <Column gap="none">
          <Text variant="bodyStrong">{t(`history.kinds.${kind}`, { name: actorName })}</Text>
          <Text variant="detail" color="textSecondary">
            {formatDayAndTime(createdAt, timeZone)}
          </Text>
        </Column>
        {changes.map((change) => (
          <ChangeDetails key={change.field} change={change} timeZone={timeZone} />
        ))}
      </Column>
    </Row>
  );
});

/** Every revision of an event, newest first: what changed, from what, by whom and when. */
export function EventHistory({ event }: { event: CommunityEvent }) {
  const { t } = useTranslation("community");
  const query = useLiveQuery(selectEventRevisions(event.id));
  return (
    <>
      <SectionHeader title={t("history.title")} />
      <QueryView query={query} skeleton="row" compact>
        {(revisions) => (
          <ListGroup>
            {revisions.map((revision) => (
              <RevisionRow key={revision.id} revision={revision} timeZone={event.timeZone} />
            ))}
            {query.hasMore && revisions.length < event.revisionCount ? (
              <ShowMoreButton onPress={query.loadMore} />
            ) : null}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
