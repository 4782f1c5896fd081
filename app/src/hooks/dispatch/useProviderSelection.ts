import { MAX_OFFER_COUNT, preselectProviders } from "@commonkeep/domain/dispatch/offerRules";
import type { RankedProvider } from "@commonkeep/domain/dispatch/ranking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../stores/overlayStore";

/** The providers shown on Match and the ones chosen among them. `excludedIds` are not preselected. */
export function useProviderSelection(providers: RankedProvider[], excludedIds: string[]) {
  const { t } = useTranslation("dispatch");
  const [isOwnOnly, setIsOwnOnly] = useState(false);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const ownProviders = providers.filter(({ isPreferred }) => isPreferred);
  const visibleProviders = isOwnOnly && ownProviders.length > 0 ? ownProviders : providers;
  // An offer never goes to a provider who is not on screen.
  const selectedIds = (chosenIds ?? preselectProviders(visibleProviders, excludedIds)).filter(
    (id) => visibleProviders.some(({ providerId }) => providerId === id),
  );

  function toggleProvider(providerId: string): void {
    if (selectedIds.includes(providerId))
      setChosenIds(selectedIds.filter((id) => id !== providerId));
    else if (selectedIds.length < MAX_OFFER_COUNT) setChosenIds([...selectedIds, providerId]);
    else showToast(t("match.selectionLimit"), "danger");
  }

  return {
    visibleProviders,
    ownCount: ownProviders.length,
    isOwnOnly,
    toggleOwnOnly: () => setIsOwnOnly(!isOwnOnly),
    selectedIds,
    toggleProvider,
  };
}
