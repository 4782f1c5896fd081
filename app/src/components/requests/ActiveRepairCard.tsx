import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import {
  countReachedMilestones,
  getRequestStage,
  isActiveStage,
  MILESTONES,
} from "@commonkeep/domain/requests/requestStage";
import { OPEN_STATUSES } from "@commonkeep/domain/requests/requestState";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectOwnRequests } from "../../api/requests";
import { useAutoLoadMore } from "../../hooks/requests/useAutoLoadMore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useCommunity } from "../../hooks/useSession";
import { joinDetails } from "../../i18n/formatters";
import { formatRating } from "../dispatch/formatters";
import { PressableCard } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { ListGroup, ListRow } from "../ui/ListRow";
import { StepProgress } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { describeNextStep, formatUpcomingVisit } from "./requestLabels";

const CANDIDATE_PAGE_SIZE = 5;

/** Returns the unfinished repair that is furthest along; among equals, the first. */
function findActiveRepair(requests: readonly MaintenanceRequest[]) {
  const repairs = requests.flatMap((request) => {
    const stage = getRequestStage(request);
    return isActiveStage(stage)
      ? [{ request, stage, milestoneCount: countReachedMilestones(stage) }]
      : [];
  });
  const maxCount = Math.max(...repairs.map(({ milestoneCount }) => milestoneCount));
  return repairs.find(({ milestoneCount }) => milestoneCount === maxCount);
}

/** The resident's repair in progress and its next step. Renders nothing without one. */
export function ActiveRepairCard() {
  const { t } = useTranslation(["requests", "common"]);
  const navigation = useNavigation();
  const { membership } = useCommunity();
  const now = useNow();
  const query = useLiveQuery(selectOwnRequests(membership, OPEN_STATUSES, CANDIDATE_PAGE_SIZE));
  const repair = findActiveRepair(query.data);
  useAutoLoadMore(query, !repair);
  if (query.status === "error") {
    return (
      <ListGroup>
        <ListRow
          icon="refresh"
          tone="danger"
          title={t("activeRepair.loadFailed")}
          subtitle={t("common:retry")}
          hideChevron
          onPress={query.retry}
        />
      </ListGroup>
    );
  }
  if (!repair) return null;

  const { request, stage, milestoneCount } = repair;
  const { job } = request;
  const label = t("activeRepair.label", { title: getRequestTitle(request) });
  const needsAnswer = stage === "completed" && !job?.residentFeedback;
  const headline = needsAnswer ? t("activeRepair.askIfFixed") : describeNextStep(request, stage);

  const detail =
    joinDetails(
      job?.providerName,
      job?.businessName,
      job?.ratingAvg ? formatRating(job.ratingAvg) : null,
      stage === "external" && formatUpcomingVisit(request, now),
    ) || t("activeRepair.willNotify");

  return (
    <PressableCard
      variant="brand"
      label={`${label}, ${headline}, ${detail}`}
      onPress={() => navigation.navigate("RequestDetail", { requestId: request.id })}
    >
      <Row gap="sm">
        <Text variant="caption" color="onBrandSurfaceSecondary" numberOfLines={2} fill>
          {label}
        </Text>
        <Icon name="chevron-forward" size={18} color="onBrandSurfaceSecondary" />
      </Row>
      <Column gap="none">
        <Text variant="heading" color="onBrandSurface">
          {headline}
        </Text>
        <Text variant="detail" color="onBrandSurfaceSecondary">
          {detail}
        </Text>
      </Column>
      <StepProgress onBrand completedCount={milestoneCount} stepCount={MILESTONES.length} />
    </PressableCard>
  );
}
