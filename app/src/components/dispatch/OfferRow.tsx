import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatAge, joinDetails } from "../../i18n/formatters";
import { RowThumbnail } from "../photos/RowThumbnail";
import { CATEGORY_ICONS } from "../requests/categoryIcons";
import { PressableCard } from "../ui/Card";
import { Column, Divider, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { UrgencyChip } from "../ui/UrgencyChip";
import { formatCap, formatMiles, formatTimeLeft } from "./formatters";
import { OfferStatusChip } from "./OfferStatusChip";

/** An offer in a provider's list. An open one also shows its scope and its terms. */
export const OfferRow = memo(function OfferRow({ offer }: { offer: Offer }) {
  const { t } = useTranslation(["dispatch", "common"]);
  const navigation = useNavigation();
  const { status, jobId, urgency, capAmount } = offer;
  const isOpen = status === "sent";
  const isUrgent = isOpen && (urgency === "high" || urgency === "emergency");
  const details = joinDetails(
    offer.orgName,
    isOpen ? formatMiles(offer.distanceKm) : formatAge(offer.createdAt, new Date(), true),
  );
  const capText = capAmount ? formatCap(capAmount, offer.currency) : t("match.noCap");
  const statusText = isOpen
    ? joinDetails(capText, formatTimeLeft(offer.expiresAt, new Date()))
    : t(`offerStatus.${status}`);

  return (
    <PressableCard
      label={joinDetails(
        offer.title,
        isUrgent && t(`common:urgencies.${urgency}`),
        details,
        statusText,
      )}
      onPress={() =>
        jobId
          ? navigation.navigate("JobDetail", { jobId })
          : navigation.navigate("OfferDetail", { offerId: offer.id })
      }
    >
      <Row>
        <RowThumbnail
          photoKey={offer.photoKeys?.[0]}
          size={64}
          fallbackIcon={CATEGORY_ICONS[offer.category]}
        />
        <Column gap="xs" align="flex-start" fill>
          <Column gap="none">
            <Text variant="subheading" numberOfLines={2}>
              {offer.title}
            </Text>
            <Text variant="detail" color="textSecondary" numberOfLines={2}>
              {details}
            </Text>
          </Column>
          {isUrgent ? <UrgencyChip urgency={urgency} /> : null}
          {isOpen ? null : <OfferStatusChip offer={offer} />}
        </Column>
      </Row>
      {isOpen ? (
        <>
          <Text numberOfLines={2}>{offer.description}</Text>
          <Divider />
          <Row gap="sm" wrap justify="space-between">
            <Text variant="subheading" color="primary">
              {capText}
            </Text>
            <OfferStatusChip offer={offer} />
          </Row>
        </>
      ) : null}
    </PressableCard>
  );
});
