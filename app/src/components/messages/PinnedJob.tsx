import type { Job } from "@commonkeep/domain/jobs/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { spacing } from "../../theme/scales";
import { JobStatusChip } from "../jobs/JobStatusChip";
import { PhotoThumbnail } from "../photos/PhotoThumbnail";
import { PressableCard } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

/** On a narrower screen the title needs the thumbnail's space. */
const MIN_WIDTH_FOR_THUMBNAIL = 360;

/** The job that a thread is about. It opens the job. With large text, only its title and unit fit. */
export function PinnedJob({ job }: { job: Job }) {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const hasThumbnail = useWindowDimensions().width >= MIN_WIDTH_FOR_THUMBNAIL && !isTextLarge;
  return (
    <PressableCard
      label={t("pinnedJob", { title: job.title })}
      onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
      style={[styles.card, !hasThumbnail && styles.withoutThumbnail]}
    >
      {hasThumbnail ? <PhotoThumbnail photoKey={job.photoKeys[0]} size={44} /> : null}
      <Column gap="none" fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {job.title}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {joinDetails(job.requestNumber !== null && `#${job.requestNumber}`, formatUnit(job.unit))}
        </Text>
      </Column>
      {isTextLarge ? null : (
        <View style={styles.status}>
          <JobStatusChip job={job} />
        </View>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  withoutThumbnail: { paddingLeft: spacing.md },
  status: { maxWidth: "40%" },
});
