import type { Job } from "@commonkeep/domain/jobs/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { spacing } from "../../theme/scales";
import { JobStatusChip } from "../jobs/JobStatusChip";
import { PhotoThumbnail } from "../photos/PhotoThumbnail";
import { PressableCard } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

/** The job that a thread is about. It opens the job. */
export function PinnedJob({ job }: { job: Job }) {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  return (
    <PressableCard
      label={t("pinnedJob", { title: job.title })}
      onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
      style={styles.card}
    >
      <PhotoThumbnail photoKey={job.photoKeys[0]} size={44} />
      <Column gap="none" fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {job.title}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {joinDetails(job.requestNumber !== null && `#${job.requestNumber}`, formatUnit(job.unit))}
        </Text>
      </Column>
      <View style={styles.status}>
        <JobStatusChip job={job} />
      </View>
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
  status: { maxWidth: "40%" },
});
