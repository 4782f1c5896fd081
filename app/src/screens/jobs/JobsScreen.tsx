import type { Job } from "@commonkeep/domain/jobs/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectFinishedJobs, selectPastJobs, selectUpcomingJobs } from "../../api/jobs";
import { JobRow } from "../../components/jobs/JobRow";
import { ProviderTabHeader } from "../../components/providers/ProviderTabHeader";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useOpenOfferCount } from "../../hooks/dispatch/useOpenOfferCount";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useSession } from "../../hooks/useSession";
import { formatDay } from "../../i18n/formatters";
import { useOpenTab } from "../../navigation/useStackNavigation";

const SEGMENTS = {
  upcoming: { selectJobs: selectUpcomingJobs, icon: "briefcase-outline" },
  finished: { selectJobs: selectFinishedJobs, icon: "receipt-outline" },
  past: { selectJobs: selectPastJobs, icon: "checkmark-done-outline" },
} as const;
type Segment = keyof typeof SEGMENTS;

export function JobsScreen() {
  const { t } = useTranslation("jobs");
  const { uid } = useSession();
  const openTab = useOpenTab();
  const offerCount = useOpenOfferCount();
  const now = useNow();
  const [segment, setSegment] = useState<Segment>("upcoming");
  const query = useLiveQuery(SEGMENTS[segment].selectJobs(uid));
  const isAgenda = segment === "upcoming";
  // A job with an open revisit has status `completed`, and belongs on the agenda only.
  const jobs = query.data.filter((job) => isAgenda || !job.isRevisitOpen);
  const dayLabels = jobs.map((job) =>
    job.visitAt ? formatDay(job.visitAt, job.timeZone, now) : t("list.unscheduled"),
  );

  function renderJob(job: Job, index: number) {
    const isFirstOfDay = isAgenda && dayLabels[index] !== dayLabels[index - 1];
    return <JobRow job={job} heading={isFirstOfDay ? dayLabels[index] : undefined} />;
  }

  return (
    <Screen scroll={false} header={<ProviderTabHeader title={t("list.title")} />}>
      <QueryList
        query={{ ...query, data: jobs }}
        renderItem={renderJob}
        header={
          <SegmentedControl<Segment>
            options={(Object.keys(SEGMENTS) as Segment[]).map((value) => ({
              value,
              label: t(`list.tabs.${value}`),
            }))}
            value={segment}
            onChange={setSegment}
          />
        }
        empty={{
          icon: SEGMENTS[segment].icon,
          title: t(`list.empty.${segment}.title`),
          message: t(`list.empty.${segment}.message`),
          action: isAgenda
            ? {
                label: t("list.seeOffers", { count: offerCount }),
                onPress: () => openTab("Offers"),
              }
            : undefined,
        }}
      />
    </Screen>
  );
}
