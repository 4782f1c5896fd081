import type { Offer } from "@commonkeep/domain/dispatch/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { useTranslation } from "react-i18next";
import { selectRequestOffers } from "../../api/dispatch";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useOperation } from "../../hooks/useOperation";
import { useCommunity } from "../../hooks/useSession";
import { joinDetails } from "../../i18n/formatters";
import { showDialog, showToast } from "../../stores/overlayStore";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { QueryView } from "../ui/QueryView";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { formatCap } from "./formatters";
import { OfferStatusChip } from "./OfferStatusChip";

function OfferLine({ offer }: { offer: Offer }) {
  return (
    <Row>
      <Avatar name={offer.providerName} size={40} />
      <Column gap="none" fill>
        <Row gap="xs" wrap justify="space-between">
          <Text variant="bodyStrong">{offer.businessName}</Text>
          <OfferStatusChip offer={offer} />
        </Row>
        {offer.declineReason ? (
          <Text variant="detail" color="textSecondary">
            “{offer.declineReason}”
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

function WithdrawButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation("dispatch");
  const withdrawOffers = useOperation("withdrawOffers");

  async function confirmWithdrawal() {
    const isConfirmed = await showDialog({
      title: t("requestOffers.withdrawTitle"),
      message: t("requestOffers.withdrawMessage"),
      icon: "arrow-undo",
      tone: "danger",
      confirmLabel: t("requestOffers.withdrawConfirm"),
    });
    if (!isConfirmed) return;
    await withdrawOffers({ requestId });
    showToast(t("requestOffers.withdrawn"));
  }

  return (
    <SubmitButton
      compact
      variant="secondary"
      label={t("requestOffers.withdraw")}
      onPress={confirmWithdrawal}
    />
  );
}

function LatestRoundCard({ offers, isPending }: { offers: Offer[]; isPending: boolean }) {
  const { t } = useTranslation("dispatch");
  const [latestOffer] = offers;
  if (!latestOffer) return null;
  const { roundOfferIds, capAmount, currency, requestId } = latestOffer;
  const terms = joinDetails(
    isPending && t("requestOffers.waiting"),
    capAmount && formatCap(capAmount, currency),
  );
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" variant="subheading">
          {t("requestOffers.title")}
        </Text>
        {terms ? (
          <Text variant="detail" color="textSecondary">
            {terms}
          </Text>
        ) : null}
      </Column>
      {roundOfferIds
        .flatMap((id) => offers.find((offer) => offer.id === id) ?? [])
        .map((offer) => (
          <OfferLine key={offer.id} offer={offer} />
        ))}
      {isPending ? <WithdrawButton requestId={requestId} /> : null}
    </Card>
  );
}

/** For a manager, the latest round of offers while it runs or after nobody accepted. Otherwise nothing. */
export function RequestOffersCard({ request }: { request: MaintenanceRequest }) {
  const { t } = useTranslation("dispatch");
  const { isManager } = useCommunity();
  const isPending = (request.activeOfferIds ?? []).length > 0;
  const isUnaccepted = request.pendingAction === "redispatch";
  const isVisible = isManager && (isPending || isUnaccepted);
  const offers = useLiveQuery(isVisible ? selectRequestOffers(request.orgId, request.id, 1) : null);
  if (!isVisible) return null;

  return (
    <>
      {isUnaccepted ? (
        <Notice
          tone="danger"
          title={t("requestOffers.noneAccepted")}
          message={t("requestOffers.noneAcceptedMessage")}
        />
      ) : null}
      <QueryView query={offers} skeleton="row" compact>
        {(data) => <LatestRoundCard offers={data} isPending={isPending} />}
      </QueryView>
    </>
  );
}
