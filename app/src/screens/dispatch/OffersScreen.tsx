import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectEarlierOffers, selectOpenOffers } from "../../api/dispatch";
import { OfferRow } from "../../components/dispatch/OfferRow";
import { PushPermissionNotice } from "../../components/notifications/PushPermissionNotice";
import { ProviderReadinessNotice } from "../../components/providers/ProviderReadinessNotice";
import { ProviderTabHeader } from "../../components/providers/ProviderTabHeader";
import type { EmptyStateProps } from "../../components/ui/EmptyState";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";

const SEGMENTS = ["open", "earlier"] as const;
type Segment = (typeof SEGMENTS)[number];

function renderOffer(offer: Offer) {
  return <OfferRow offer={offer} />;
}

export function OffersScreen() {
  const { t } = useTranslation("dispatch");
  const navigation = useNavigation();
  const { uid } = useSession();
  const [segment, setSegment] = useState<Segment>("open");
  const offers = useLiveQuery(
    segment === "open" ? selectOpenOffers(uid) : selectEarlierOffers(uid),
  );
  const emptyStates: Record<Segment, EmptyStateProps> = {
    open: {
      icon: "flash-outline",
      title: t("offers.emptyOpenTitle"),
      message: t("offers.emptyOpenMessage"),
      action: {
        label: t("offers.enterCode"),
        onPress: () => navigation.navigate("ProviderOrganizations"),
      },
    },
    earlier: {
      icon: "time-outline",
      title: t("offers.emptyEarlierTitle"),
      message: t("offers.emptyEarlierMessage"),
    },
  };

  return (
    <Screen scroll={false} header={<ProviderTabHeader title={t("offers.title")} />}>
      <QueryList
        query={offers}
        renderItem={renderOffer}
        empty={emptyStates[segment]}
        header={
          <>
            <ProviderReadinessNotice />
            <PushPermissionNotice hideAfterRefusal />
            <SegmentedControl<Segment>
              options={SEGMENTS.map((value) => ({ value, label: t(`offers.${value}`) }))}
              value={segment}
              onChange={setSegment}
            />
          </>
        }
      />
    </Screen>
  );
}
