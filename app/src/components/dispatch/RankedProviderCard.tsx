import type { Offer } from "@commonkeep/domain/dispatch/documents";
import {
  SCORE_WEIGHTS,
  type RankedProvider,
  type ScoreBreakdown,
} from "@commonkeep/domain/dispatch/ranking";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { formatDate, joinDetails } from "../../i18n/formatters";
import { Avatar } from "../ui/Avatar";
import { PressableCard } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { formatDistance, formatRating } from "./formatters";

const SCORE_TERMS = Object.keys(SCORE_WEIGHTS) as (keyof ScoreBreakdown)[];

/** How an earlier offer for the same request went, where that argues against sending another. */
export type EarlierOutcome = Exclude<Offer["status"], "sent" | "withdrawn">;

function convertToPoints(score: number): number {
  return Math.round(score * 100);
}

function ScoreBars({ breakdown }: { breakdown: ScoreBreakdown }) {
  const { t } = useTranslation("dispatch");
  return (
    <Row gap="sm" align="flex-start" wrap>
      {SCORE_TERMS.map((term) => (
        <Column key={term} gap="xs" style={styles.term}>
          <ProgressBar fraction={breakdown[term] / SCORE_WEIGHTS[term]} />
          <Text variant="caption" color="textSecondary">
            {t(`match.terms.${term}`)}{" "}
            <Text variant="caption">{convertToPoints(breakdown[term])}</Text>
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface RankedProviderCardProps {
  provider: RankedProvider;
  earlierOutcome: EarlierOutcome | undefined;
  isSelected: boolean;
  onToggle(providerId: string): void;
}

export function RankedProviderCard({
  provider,
  earlierOutcome,
  isSelected,
  onToggle,
}: RankedProviderCardProps) {
  const { t } = useTranslation("dispatch");
  const isTextLarge = useIsTextLarge();
  const score = convertToPoints(provider.score);
  const details = joinDetails(
    formatDistance(provider.distanceKm),
    provider.ratingCount > 0 ? formatRating(provider.ratingAvg) : t("match.new"),
    provider.jobsDone > 0 && t("match.jobCount", { count: provider.jobsDone }),
  );
  const ownLabel = provider.isPreferred && t("match.own");
  const tradeLabel = provider.isRelatedTrade && t("match.relatedTrade");
  const outcomeLabel = earlierOutcome && t(`match.earlier.${earlierOutcome}`);
  const credentials = t("match.credentials", {
    licenceNo: provider.licenceNo,
    date: formatDate(provider.insuranceExpiry, "full"),
  });

  return (
    <PressableCard
      role="checkbox"
      label={joinDetails(
        provider.businessName,
        t("match.scoreName", { score }),
        ownLabel,
        tradeLabel,
        outcomeLabel,
        details,
      )}
      accessibilityHint={credentials}
      aria-checked={isSelected}
      variant={isSelected ? "selected" : "surface"}
      onPress={() => onToggle(provider.providerId)}
    >
      <Row>
        {isTextLarge ? null : <Avatar name={provider.displayName} />}
        <Column gap="none" fill>
          <Text variant="subheading">{provider.businessName}</Text>
          <Text variant="detail" color="textSecondary">
            {details}
          </Text>
        </Column>
        <Row gap="sm">
          <Text variant="heading">{score}</Text>
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            size={26}
            color={isSelected ? "primary" : "borderStrong"}
          />
        </Row>
      </Row>
      {ownLabel || tradeLabel || outcomeLabel ? (
        <Row gap="sm" wrap>
          {ownLabel ? <Chip label={ownLabel} tone="primary" icon="ribbon" /> : null}
          {tradeLabel ? <Chip label={tradeLabel} /> : null}
          {outcomeLabel ? <Chip label={outcomeLabel} tone="warning" /> : null}
        </Row>
      ) : null}
      <ScoreBars breakdown={provider.scoreBreakdown} />
      <Text variant="caption" color="textSecondary">
        {credentials}
      </Text>
    </PressableCard>
  );
}

const styles = StyleSheet.create({ term: { flexGrow: 1 } });
