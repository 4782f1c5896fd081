import { formatMoney } from "@commonkeep/domain/common/money";
import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDayAndTime } from "../../i18n/formatters";
import { spacing } from "../../theme/scales";
import { PhotoStrip } from "../photos/PhotoStrip";
import { Statistic } from "../providers/Statistic";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { MapPreview } from "../ui/MapPreview";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { UrgencyChip } from "../ui/UrgencyChip";
import { formatDistance, formatDurationUntil, formatMiles } from "./formatters";
import { OfferStatusChip } from "./OfferStatusChip";
import { openDirections } from "./openDirections";
import { ScopeCard } from "./ScopeCard";

interface OfferDetailsProps {
  offer: Offer;
  now: Date;
}

/** The figures that decide whether a provider takes the job. */
function TermsCard({ offer, now }: OfferDetailsProps) {
  const { t } = useTranslation("dispatch");
  const { capAmount, currency, distanceKm, expiresAt } = offer;
  return (
    <Card variant="brand">
      <Row wrap align="flex-start" justify="space-between">
        <Statistic
          value={capAmount ? formatMoney(capAmount, currency) : t("offer.noCap")}
          label={t("offer.terms.cap")}
        />
        <Statistic value={formatMiles(distanceKm)} label={t("offer.terms.distance")} />
        {offer.status === "sent" ? (
          <Statistic
            value={formatDurationUntil(expiresAt, now)}
            label={t("offer.terms.timeLeft")}
          />
        ) : null}
      </Row>
    </Card>
  );
}

function LocationCard({ offer: { address, lat, lng, distanceKm } }: { offer: Offer }) {
  const { t } = useTranslation("dispatch");
  if (address === undefined || lat === undefined || lng === undefined) return null;
  return (
    <Card gap="sm" style={styles.locationCard}>
      <MapPreview address={address} lat={lat} lng={lng} />
      <Row style={styles.address}>
        <Column gap="none" fill>
          <Text variant="bodyStrong" selectable>
            {address}
          </Text>
          <Text variant="detail" color="textSecondary">
            {t("offer.fromBase", { distance: formatDistance(distanceKm) })}
          </Text>
        </Column>
        <IconButton
          label={t("offer.directions")}
          icon="navigate-outline"
          onPress={() => openDirections(address)}
        />
      </Row>
    </Card>
  );
}

/** The content of an offer that still has its work scope. */
export function OfferDetails({ offer, now }: OfferDetailsProps) {
  const { t } = useTranslation(["dispatch", "common"]);
  return (
    <>
      <Column gap="sm">
        <Text role="heading" variant="title">
          {offer.title}
        </Text>
        <Row gap="sm" wrap>
          {offer.urgency ? <UrgencyChip urgency={offer.urgency} /> : null}
          <Chip label={t(`common:categories.${offer.category}`)} />
          {offer.status === "sent" ? null : <OfferStatusChip offer={offer} />}
        </Row>
      </Column>
      <TermsCard offer={offer} now={now} />
      <PhotoStrip photoKeys={offer.photoKeys ?? []} />
      <ScopeCard work={offer} />
      <LocationCard offer={offer} />
      {offer.status === "sent" ? (
        <Notice
          tone="neutral"
          icon="time-outline"
          title={t("offer.deadline", { time: formatDayAndTime(offer.expiresAt, offer.timeZone) })}
          message={t("offer.deadlineDetail")}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  locationCard: { padding: spacing.sm },
  address: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
