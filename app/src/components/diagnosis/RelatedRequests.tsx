import { isSameProblem } from "@commonkeep/domain/diagnosis/similarRequests";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { isRequestFixed } from "@commonkeep/domain/requests/requestFields";
import { isRequestOpen } from "@commonkeep/domain/requests/requestState";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectDuplicateCandidates, selectEarlierRequests } from "../../api/diagnosis";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { spacing } from "../../theme/scales";
import { ListGroup } from "../ui/ListRow";
import { QueryFallback } from "../ui/QueryView";
import { SectionHeader } from "../ui/SectionHeader";
import { ShowMoreButton } from "../ui/ShowMoreButton";
import { CloseAsDuplicateButton } from "./CloseAsDuplicateButton";
import { RelatedRequestRow } from "./RelatedRequestRow";

const MAX_SIMILAR_COUNT = 3;

/** The oldest come first, as the likeliest originals. A fixed request is history, not a duplicate. */
function findSimilarRequests(request: MaintenanceRequest, candidates: MaintenanceRequest[]) {
  return candidates
    .filter(
      (other) => other.id !== request.id && !isRequestFixed(other) && isSameProblem(request, other),
    )
    .reverse()
    .slice(0, MAX_SIMILAR_COUNT);
}

/** For a manager: open requests that look like the same problem, and the unit's earlier ones in the category. */
export function RelatedRequests({ request }: { request: MaintenanceRequest }) {
  const { t } = useTranslation("diagnosis");
  const canClose = isRequestOpen(request.status) && !request.activeJobId;
  const candidates = useLiveQuery(canClose ? selectDuplicateCandidates(request) : null);
  const history = useLiveQuery(selectEarlierRequests(request));
  const similarRequests = useMemo(
    () => findSimilarRequests(request, candidates.data),
    [request, candidates.data],
  );
  const earlierRequests = history.data.filter(
    ({ id }) => !similarRequests.some((similar) => similar.id === id),
  );
  const failedQuery = [candidates, history].find(({ status }) => status === "error");

  return (
    <>
      {similarRequests.length > 0 ? (
        <>
          <SectionHeader title={t("related.similarTitle")} />
          <ListGroup>
            {similarRequests.map((original) => (
              <View key={original.id} style={styles.similarRequest}>
                <RelatedRequestRow request={original} relation="similar" />
                <CloseAsDuplicateButton request={request} original={original} />
              </View>
            ))}
          </ListGroup>
        </>
      ) : null}
      {earlierRequests.length > 0 ? (
        <>
          <SectionHeader
            title={t(request.unitKey ? "related.earlierInUnit" : "related.earlierInCommonArea")}
          />
          <ListGroup>
            {earlierRequests.map((earlier) => (
              <RelatedRequestRow key={earlier.id} request={earlier} relation="earlier" />
            ))}
            {history.hasMore ? <ShowMoreButton onPress={history.loadMore} /> : null}
          </ListGroup>
        </>
      ) : null}
      {failedQuery ? <QueryFallback compact query={failedQuery} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ similarRequest: { paddingBottom: spacing.md + 2 } });
