import {
  CHECKLIST_ROOMS,
  isChecklist,
  listAnsweredItems,
  type AnsweredItem,
} from "@commonkeep/domain/inspections/checklist";
import type { Inspection } from "@commonkeep/domain/inspections/documents";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRequestTarget } from "../../hooks/inspections/useRequestTarget";
import { formatDayAndTime, joinDetails } from "../../i18n/formatters";
import { spacing } from "../../theme/scales";
import { PhotoStrip } from "../photos/PhotoStrip";
import { Chip } from "../ui/Chip";
import { Column } from "../ui/Layout";
import { ListGroup, ListRow, type ListRowProps } from "../ui/ListRow";
import { SectionHeader } from "../ui/SectionHeader";
import { Text } from "../ui/Text";
import { FreeFormAnswerList } from "./FreeFormAnswerList";
import { IssueCard } from "./IssueCard";

function ReportSummary({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation("inspections");
  const { issueCount, submitterName, submittedAt, reviewerName, reviewedAt, timeZone } = inspection;
  const formatByline = (name: string | null, instant: Date | null) =>
    joinDetails(name, instant && formatDayAndTime(instant, timeZone));

  function describeOutcome(): ListRowProps {
    if (!isChecklist(inspection.answers))
      return { icon: "document-text", tone: "info", title: t("report.otherAnswers") };
    if (issueCount === 0)
      return { icon: "checkmark-circle", tone: "primary", title: t("report.noIssues") };
    return {
      icon: "alert-circle",
      tone: "warning",
      title: t("report.issuesFound", { count: issueCount }),
    };
  }

  return (
    <ListGroup>
      <ListRow {...describeOutcome()} subtitle={formatByline(submitterName, submittedAt)} />
      <ListRow
        icon={reviewedAt ? "checkmark-done" : "time"}
        tone={reviewedAt ? "primary" : "info"}
        title={t(reviewedAt ? "status.reviewed" : "report.awaitingReview")}
        subtitle={formatByline(reviewerName, reviewedAt)}
      />
    </ListGroup>
  );
}

function AnswerRow({ item: { itemId, result, note, photoKeys } }: { item: AnsweredItem }) {
  const { t } = useTranslation("inspections");
  const isFine = result === "fine";
  return (
    <View>
      <ListRow
        title={t(`items.${itemId}.title`)}

        trailing={
          <Chip
            label={t(`results.${result}`)}
            tone={isFine ? "primary" : "neutral"}
            icon={isFine ? "checkmark" : undefined}
          />
        }
      />
      {note || photoKeys.length > 0 ? (
        <Column gap="sm" style={styles.details}>
          {note ? (
            <Text selectable color="textSecondary">
              {note}
            </Text>
          ) : null}
          <PhotoStrip photoKeys={photoKeys} />
        </Column>
      ) : null}
    </View>
  );
}

/** The answers and photos of a submitted inspection: its issues first, then the rest room by room. */
export function InspectionReport({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation("inspections");
  const requestTarget = useRequestTarget(inspection);
  const items = listAnsweredItems(inspection.answers);
  const issues = items.filter(({ result }) => result === "issue");
  const itemPhotoKeys = new Set(items.flatMap(({ photoKeys }) => photoKeys));
  const otherPhotoKeys = inspection.photoKeys.filter((key) => !itemPhotoKeys.has(key));

  return (
    <>
      <ReportSummary inspection={inspection} />
      {isChecklist(inspection.answers) ? null : <FreeFormAnswerList answers={inspection.answers} />}
      {issues.length > 0 ? <SectionHeader title={t("report.issues")} /> : null}
      {issues.map((issue) => (
        <IssueCard key={issue.itemId} issue={issue} requestTarget={requestTarget} />
      ))}
      {CHECKLIST_ROOMS.map((room) => {
        const roomItems = items.filter(
          (item) => item.roomId === room.id && item.result !== "issue",
        );
        if (roomItems.length === 0) return null;
        return (
          <Fragment key={room.id}>
            <SectionHeader title={t(`rooms.${room.id}`)} />
            <ListGroup>
              {roomItems.map((item) => (
                <AnswerRow key={item.itemId} item={item} />
              ))}
            </ListGroup>
          </Fragment>
        );
      })}
      {otherPhotoKeys.length > 0 ? <SectionHeader title={t("report.otherPhotos")} /> : null}
      <PhotoStrip photoKeys={otherPhotoKeys} />
    </>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
