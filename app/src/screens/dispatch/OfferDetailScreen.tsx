import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { getOfferStatus } from "@commonkeep/domain/dispatch/offerRules";
import { useTranslation } from "react-i18next";
import { selectOffer } from "../../api/dispatch";
import { OfferActions } from "../../components/dispatch/OfferActions";
import { OfferDetails } from "../../components/dispatch/OfferDetails";
import { OfferMenuButton } from "../../components/dispatch/OfferMenuButton";
import { COUNTDOWN_INTERVAL_MS } from "../../components/dispatch/OfferStatusChip";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { StackHeader } from "../../components/ui/Headers";
import { QueryView } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useRouteParams } from "../../navigation/useRouteParams";
import { useOpenTab, useStackNavigation } from "../../navigation/useStackNavigation";

const ENDED_ICONS = {
  declined: "close-circle-outline",
  expired: "time-outline",
  withdrawn: "arrow-undo-outline",
} as const;

function OfferContent({ offer, now }: { offer: Offer; now: Date }) {
  const { t } = useTranslation("dispatch");
  const openTab = useOpenTab();
  const status = getOfferStatus(offer, now);
  if (status === "sent" || status === "accepted") return <OfferDetails offer={offer} now={now} />;
  return (
    <EmptyState
      tone="neutral"
      icon={ENDED_ICONS[status]}
      title={t(`offer.ended.${status}.title`)}
      message={t(`offer.ended.${status}.message`, { title: offer.title })}
      action={{ label: t("offer.seeOffers"), onPress: () => openTab("Offers") }}
    />
  );
}

export function OfferDetailScreen() {
  const { t } = useTranslation("dispatch");
  const navigation = useStackNavigation();
  const { offerId } = useRouteParams<"OfferDetail">();
  const offerQuery = useLiveDocument(selectOffer(offerId));
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const offer = offerQuery.data;

  function renderFooter() {
    const jobId = offer?.jobId;
    if (jobId)
      return (
        <Button
          label={t("offer.openJob")}
          onPress={() => navigation.replace("JobDetail", { jobId })}
        />
      );
    return offer && getOfferStatus(offer, now) === "sent" ? <OfferActions offer={offer} /> : null;
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t("offer.title")}
          subtitle={offer?.orgName}
          actions={offer ? <OfferMenuButton offer={offer} /> : null}
        />
      }
      footer={renderFooter()}
    >
      <QueryView query={offerQuery} skeleton="detail">
        {(loadedOffer) => <OfferContent offer={loadedOffer} now={now} />}
      </QueryView>
    </Screen>
  );
}
