import type { Offer } from "@commonkeep/domain/dispatch/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectRequestOffers } from "../../api/dispatch";
import { selectRequest } from "../../api/requests";
import { MatchFooter } from "../../components/dispatch/MatchFooter";
import { MatchList } from "../../components/dispatch/MatchList";
import { NoMatchExplanation } from "../../components/dispatch/NoMatchExplanation";
import type { EarlierOutcome } from "../../components/dispatch/RankedProviderCard";
import { EmptyState } from "../../components/ui/EmptyState";
import { StackHeader } from "../../components/ui/Headers";
import { QueryFallback, QueryView } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useOfferForm } from "../../hooks/dispatch/useOfferForm";
import { useProviderSelection } from "../../hooks/dispatch/useProviderSelection";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery";
import { useOperationResult } from "../../hooks/useOperationResult";
import { useCommunity } from "../../hooks/useSession";
import { joinDetails } from "../../i18n/formatters";
import { useRouteParams } from "../../navigation/useRouteParams";
import { useStackNavigation } from "../../navigation/useStackNavigation";

const LISTED_PROVIDER_COUNT = 20;

const EARLIER_ROUND_COUNT = 3;

/** Maps each provider's id to the outcome of their latest offer. `offers` are newest first. */
function mapEarlierOutcomes(offers: readonly Offer[]): Map<string, EarlierOutcome> {
  const outcomes = new Map<string, EarlierOutcome>();
  for (const { providerId, status } of offers) {
    if (status !== "sent" && status !== "withdrawn" && !outcomes.has(providerId))
      outcomes.set(providerId, status);
  }
  return outcomes;
}

function NotMatchableState({ request }: { request: MaintenanceRequest }) {
  const { t } = useTranslation("dispatch");
  const navigation = useStackNavigation();
  const dispatchedCause = request.activeJobId ? "assigned" : "dispatched";
  const cause = request.status === "dispatched" ? dispatchedCause : "unapproved";
  return (
    <EmptyState
      icon="paper-plane-outline"
      title={t(`match.${cause}Title`)}
      message={t(`match.${cause}Message`)}
      action={{
        label: t("match.openRequest"),
        onPress: () => navigation.popTo("RequestDetail", { requestId: request.id }),
      }}
    />
  );
}

export function MatchScreen() {
  const { t } = useTranslation(["dispatch", "common"]);
  const { requestId } = useRouteParams<"Match">();
  const { orgId } = useCommunity();
  const requestQuery = useLiveDocument(selectRequest(requestId));
  const earlierOffers = useLiveQuery(selectRequestOffers(orgId, requestId, EARLIER_ROUND_COUNT));
  const ranking = useOperationResult(
    "rankProviders",
    useIsFocused() ? { requestId, maxCount: LISTED_PROVIDER_COUNT } : null,
  );
  const providers = ranking.data?.providers ?? [];
  const earlierOutcomes = mapEarlierOutcomes(earlierOffers.data);
  const selection = useProviderSelection(providers, [...earlierOutcomes.keys()]);
  const form = useOfferForm({
    requestId,
    providerIds: selection.selectedIds,
    onRankingStale: ranking.retry,
  });

  const request = requestQuery.data;
  const trade = request?.diagnosis?.suggestedTrade;
  // The request's status changes a moment before `sendOffers` returns.
  const isMatchable = request?.status === "approved" || form.isSubmitting;
  const isListReady = isMatchable && providers.length > 0 && earlierOffers.status !== "loading";
  const subtitle =
    request &&
    joinDetails(
      getRequestTitle(request),
      trade && t(`common:trades.${trade}`),
      request.urgency && t(`common:urgencies.${request.urgency}`),
    );

  function renderContent(loadedRequest: MaintenanceRequest) {
    if (!isMatchable || !trade) return <NotMatchableState request={loadedRequest} />;
    if (!ranking.data) return <QueryFallback query={ranking} />;
    if (providers.length === 0) return <NoMatchExplanation ranking={ranking.data} trade={trade} />;
    if (!isListReady) return <QueryFallback query={earlierOffers} />;
    return (
      <MatchList
        ranking={ranking.data}
        selection={selection}
        earlierOutcomes={earlierOutcomes}
        form={form}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={t("match.title")} subtitle={subtitle} />}
      footer={
        isListReady ? <MatchFooter form={form} offerCount={selection.selectedIds.length} /> : null
      }
    >
      <QueryView query={requestQuery}>{renderContent}</QueryView>
    </Screen>
  );
}
