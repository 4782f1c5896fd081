import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatAge, joinDetails } from "../../i18n/formatters";
import { spacing } from "../../theme/scales";
import { PhotoThumbnail } from "../photos/PhotoThumbnail";
import { CATEGORY_ICONS } from "../requests/categoryIcons";
import { PressableCard } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { UrgencyChip } from "../ui/UrgencyChip";
import { formatCap, formatDistance, formatTimeLeft } from "./formatters";
import { OfferStatusChip } from "./OfferStatusChip";

export const OfferRow = memo(function OfferRow({ offer }: { offer: Offer }) {
  const { t } = useTranslation(["dispatch", "common"]);
  const navigation = useNavigation();
  const { status, jobId, urgency, capAmount } = offer;
  const isOpen = status === "sent";
  const details = joinDetails(
    offer.orgName,
    isOpen ? formatDistance(offer.distanceKm) : formatAge(offer.createdAt, new Date(), true),
  );
  const statusText = isOpen
    ? formatTimeLeft(offer.expiresAt, new Date())
    : t(`offerStatus.${status}`);

  return (
    <PressableCard
      label={joinDetails(
        offer.title,
        urgency && t(`common:urgencies.${urgency}`),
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
        <PhotoThumbnail
          photoKey={offer.photoKeys?.[0]}
          size={56}
          fallbackIcon={CATEGORY_ICONS[offer.category]}
        />
        <Column gap="none" fill>
          <Text variant="subheading" numberOfLines={2}>
            {offer.title}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
          {isOpen ? null : (
            <Row style={styles.outcome}>
              <OfferStatusChip offer={offer} />
            </Row>
          )}
        </Column>
      </Row>
      {isOpen ? (
        <Row gap="sm" wrap>
          <OfferStatusChip offer={offer} />
          {urgency ? <UrgencyChip urgency={urgency} /> : null}
          {capAmount ? <Chip label={formatCap(capAmount, offer.currency)} tone="primary" /> : null}
        </Row>
      ) : null}
    </PressableCard>
  );
});

const styles = StyleSheet.create({ outcome: { marginTop: spacing.sm } });
