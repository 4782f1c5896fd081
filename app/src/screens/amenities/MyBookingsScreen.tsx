import type { Booking } from "@commonkeep/domain/amenities/documents";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { selectOwnBookings } from "../../api/amenities";
import { HouseRulesSheet } from "../../components/amenities/HouseRulesSheet";
import { OwnBookingCard } from "../../components/amenities/OwnBookingCard";
import { StackHeader } from "../../components/ui/Headers";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useOwnBookingsScope } from "../../hooks/amenities/useOwnBookingsScope";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useCommunity } from "../../hooks/useSession";
import { useOpenTab } from "../../navigation/useStackNavigation";

const PERIODS = ["upcoming", "past"] as const;
type Period = (typeof PERIODS)[number];

export function MyBookingsScreen() {
  const { t } = useTranslation("amenities");
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { isManager, organization } = useCommunity();
  const now = useNow();
  const [period, setPeriod] = useState<Period>("upcoming");
  const [rulesAmenityId, setRulesAmenityId] = useState<string | null>(null);
  const bookings = useLiveQuery(selectOwnBookings(useOwnBookingsScope(), period));

  const renderBooking = useCallback(
    (booking: Booking) => (
      <OwnBookingCard booking={booking} now={now} onShowRules={setRulesAmenityId} />
    ),
    [now],
  );

  function openBooking() {
    if (isManager) navigation.navigate("BookAsResident", undefined, { pop: true });
    else openTab("Book");
  }

  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t("mine.title")} subtitle={organization.name} />}
    >
      <QueryList
        query={bookings}
        renderItem={renderBooking}
        header={
          <SegmentedControl<Period>
            options={PERIODS.map((value) => ({ value, label: t(`mine.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
        }
        empty={{
          icon: "calendar-outline",
          title: t(`mine.${period}EmptyTitle`),
          message: t(`mine.${period}EmptyMessage`),
          action: { label: t("mine.book"), onPress: openBooking },
        }}
      />
      {rulesAmenityId ? (
        <HouseRulesSheet amenityId={rulesAmenityId} onClose={() => setRulesAmenityId(null)} />
      ) : null}
    </Screen>
  );
}
