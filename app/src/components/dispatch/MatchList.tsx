import { MAX_MANAGER_NOTE_LENGTH, type Ranking } from "@commonkeep/domain/dispatch/operations";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { OfferForm } from "../../hooks/dispatch/useOfferForm";
import type { useProviderSelection } from "../../hooks/dispatch/useProviderSelection";
import { ChoiceChip } from "../ui/ChoiceChips";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { FormTextField } from "../ui/TextField";
import { RankedProviderCard, type EarlierOutcome } from "./RankedProviderCard";

interface MatchListProps {
  ranking: Ranking;
  selection: ReturnType<typeof useProviderSelection>;
  /** By provider id. */
  earlierOutcomes: ReadonlyMap<string, EarlierOutcome>;
  form: OfferForm;
}

export function MatchList({ ranking, selection, earlierOutcomes, form }: MatchListProps) {
  const { t } = useTranslation("dispatch");
  const [isNoteVisible, setIsNoteVisible] = useState(() => Boolean(form.getValues("note")));
  const isTruncated = !selection.isOwnOnly && ranking.eligibleCount > ranking.providers.length;
  return (
    <>
      <Text variant="detail" color="textSecondary">
        {t("match.summary", { count: ranking.eligibleCount })}
      </Text>
      {selection.ownCount > 0 || !isNoteVisible ? (
        <Row gap="sm" wrap>
          {selection.ownCount > 0 ? (
            <ChoiceChip
              role="checkbox"
              icon={selection.isOwnOnly ? "checkmark" : "ribbon-outline"}
              label={t("match.ownFilter", { count: selection.ownCount })}
              selected={selection.isOwnOnly}
              onPress={selection.toggleOwnOnly}
            />
          ) : null}
          {isNoteVisible ? null : (
            <ChoiceChip
              icon="create-outline"
              label={t("match.addNote")}
              onPress={() => setIsNoteVisible(true)}
            />
          )}
        </Row>
      ) : null}
      {isNoteVisible ? (
        <FormTextField
          control={form.control}
          name="note"
          label={t("match.note")}
          placeholder={t("match.notePlaceholder")}
          maxLength={MAX_MANAGER_NOTE_LENGTH}
          multiline
          autoFocus
        />
      ) : null}
      {selection.visibleProviders.map((provider) => (
        <RankedProviderCard
          key={provider.providerId}
          provider={provider}
          earlierOutcome={earlierOutcomes.get(provider.providerId)}
          isSelected={selection.selectedIds.includes(provider.providerId)}
          onToggle={selection.toggleProvider}
        />
      ))}
      {isTruncated ? (
        <Text variant="detail" color="textSecondary" align="center">
          {t("match.shownCount", { count: ranking.providers.length })}
        </Text>
      ) : null}
    </>
  );
}
