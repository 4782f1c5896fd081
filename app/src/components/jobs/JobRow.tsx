import type { Job } from "@commonkeep/domain/jobs/documents";
import { getJobPhase } from "@commonkeep/domain/jobs/jobPhase";
import { isAwaitingConfirmation, isJobOpen } from "@commonkeep/domain/jobs/jobState";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatDay, formatInstant, formatUnit, joinDetails } from "../../i18n/formatters";
import { RowThumbnail } from "../photos/RowThumbnail";
import { CATEGORY_ICONS } from "../requests/categoryIcons";
import { PressableCard } from "../ui/Card";
import { Column, Divider, Row } from "../ui/Layout";
import { SectionHeader } from "../ui/SectionHeader";
import { Text } from "../ui/Text";
import { UrgencyChip } from "../ui/UrgencyChip";
import { JobStatusChip } from "./JobStatusChip";

/** A job in a provider's list. `heading` starts a day of the agenda. */
export const JobRow = memo(function JobRow({ job, heading }: { job: Job; heading?: string }) {
  const { t } = useTranslation("jobs");
  const navigation = useNavigation();
  const { visitAt, timeZone } = job;
  const phase = getJobPhase(job);
  const isUpcoming = isJobOpen(job) && !isAwaitingConfirmation(job);
  const isUrgent = isUpcoming && (job.urgency === "high" || job.urgency === "emergency");
  const visitTime = isUpcoming && visitAt && formatInstant(visitAt, "time", timeZone);
  const details = isUpcoming
    ? joinDetails(job.propertyName, formatUnit(job.unit))
    : joinDetails(job.orgName, formatDay(visitAt ?? job.createdAt, timeZone));
  const nextStep =
    isAwaitingConfirmation(job) || phase === "confirmed"
      ? t(`phases.${phase}.provider`)
      : undefined;

  return (
    <Column gap="sm">
      {heading ? <SectionHeader title={heading} /> : null}
      <PressableCard
        label={joinDetails(job.title, visitTime, details, t(`phases.${phase}.chip`))}
        accessibilityHint={nextStep}
        onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
      >
        <Row>
          <RowThumbnail
            photoKey={job.photoKeys[0]}
            size={64}
            fallbackIcon={CATEGORY_ICONS[job.category]}
          />
          <Column gap="sm" fill>
            <Column gap="none">
              {visitTime ? (
                <Text variant="label" color="primary">
                  {visitTime}
                </Text>
              ) : null}
              <Text variant="subheading" numberOfLines={2}>
                {job.title}
              </Text>
              <Text variant="detail" color="textSecondary" numberOfLines={2}>
                {details}
              </Text>
            </Column>
            <Row gap="sm" wrap>
              <JobStatusChip job={job} />
              {isUrgent ? <UrgencyChip urgency={job.urgency} /> : null}
            </Row>
          </Column>
        </Row>
        {nextStep ? (
          <>
            <Divider />
            <Text variant="label" color={phase === "confirmed" ? "primary" : "textSecondary"}>
              {nextStep}
            </Text>
          </>
        ) : null}
      </PressableCard>
    </Column>
  );
});
