import type { Booking } from "@commonkeep/domain/amenities/documents";
import { getLocalDate } from "@commonkeep/domain/common/time";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { selectDayBookings } from "../../api/amenities";
import { AmenityActions } from "../../components/amenities/AmenityActions";
import { AmenityScreenLoader } from "../../components/amenities/AmenityScreenLoader";
import { AmenitySummary } from "../../components/amenities/AmenitySummary";
import { CancelBookingSheet } from "../../components/amenities/CancelBookingSheet";
import { DayStrip } from "../../components/amenities/DayStrip";
import { ScheduleRow } from "../../components/amenities/ScheduleRow";
import { StackHeader } from "../../components/ui/Headers";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SubmitButton } from "../../components/ui/SubmitButton";
import type { LocatedAmenity } from "../../hooks/amenities/useLocatedAmenity";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useOperation } from "../../hooks/useOperation";
import { useRouteParams } from "../../navigation/useRouteParams";
import { showToast } from "../../stores/overlayStore";

function ScheduleFooter({ amenity, date }: { amenity: LocatedAmenity; date: string }) {
  const { t } = useTranslation("amenities");
  const navigation = useNavigation();
  const setAmenityArchived = useOperation("setAmenityArchived");
  const { id: amenityId, name } = amenity;

  async function restoreAmenity() {
    await setAmenityArchived({ amenityId, isArchived: false });
    showToast(t("schedule.restoredToast", { name }));
  }

  return amenity.isArchived ? (
    <SubmitButton label={t("schedule.restore")} onPress={restoreAmenity} />
  ) : (
    <SubmitButton
      label={t("onBehalf.title")}
      onPress={() => navigation.navigate("BookForUnit", { amenityId, date })}
    />
  );
}

function Schedule({ amenity }: { amenity: LocatedAmenity }) {
  const { t } = useTranslation("amenities");
  const now = useNow();
  const today = getLocalDate(now, amenity.timeZone);
  const [date, setDate] = useState(today);
  const [bookingToCancel, setBookingToCancel] = useState<Booking | null>(null);
  const bookings = useLiveQuery(selectDayBookings(amenity.orgId, amenity.id, date));
  const renderBooking = useCallback(
    (booking: Booking) => <ScheduleRow booking={booking} now={now} onCancel={setBookingToCancel} />,
    [now],
  );

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={amenity.name}
          subtitle={amenity.propertyName}
          actions={<AmenityActions amenity={amenity} date={date} />}
        />
      }
      footer={<ScheduleFooter amenity={amenity} date={date} />}
    >
      <QueryList
        grouped
        query={bookings}
        renderItem={renderBooking}
        header={
          <>
            <AmenitySummary amenity={amenity} now={now} />
            <DayStrip date={date} today={today} onChange={setDate} />
          </>
        }
        empty={{
          compact: true,
          icon: "calendar-clear-outline",
          title: t("schedule.emptyTitle"),
          message: t("schedule.emptyMessage"),
        }}
      />
      {bookingToCancel ? (
        <CancelBookingSheet booking={bookingToCancel} onClose={() => setBookingToCancel(null)} />
      ) : null}
    </Screen>
  );
}

export function AmenityScheduleScreen() {
  const { t } = useTranslation("amenities");
  const { amenityId } = useRouteParams<"AmenitySchedule">();
  return (
    <AmenityScreenLoader amenityId={amenityId} title={t("schedule.title")} skeleton="list">
      {(amenity) => <Schedule amenity={amenity} />}
    </AmenityScreenLoader>
  );
}
