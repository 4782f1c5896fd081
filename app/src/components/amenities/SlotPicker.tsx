import type { SlotAvailability } from "@commonkeep/domain/amenities/availability";
import type { Interval, ZonedAmenity } from "@commonkeep/domain/amenities/documents";
import { getOpeningInterval, isOverlapping } from "@commonkeep/domain/amenities/slots";
import { addDays } from "@commonkeep/domain/common/time";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBookableDate } from "../../hooks/amenities/useBookableDate";
import { useDaySlots } from "../../hooks/amenities/useDaySlots";
import { useNow } from "../../hooks/useNow";
import { useCommunity } from "../../hooks/useSession";
import { joinDetails } from "../../i18n/formatters";
import { formatTimeZoneHint } from "../community/formatTimeZoneHint";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { QueryView } from "../ui/QueryView";
import { Text } from "../ui/Text";
import { formatSlotLength } from "./bookingFormatters";
import { ClosureNotice } from "./ClosureNotice";
import { ConfirmBookingSheet, type Beneficiary } from "./ConfirmBookingSheet";
import { DayStrip } from "./DayStrip";
import { SlotGrid } from "./SlotGrid";

interface SlotPickerProps {
  amenity: ZonedAmenity;
  /** The unit whose limit applies. */
  unitKey: string;
  /** Set when a manager books for someone else. */
  beneficiary?: Beneficiary;
  initialDate?: string;
  onBooked(): void;
}

function UnitLimitNotice({
  amenity,
  beneficiary,
}: Pick<SlotPickerProps, "amenity" | "beneficiary">) {
  const { t } = useTranslation("amenities");
  const section = beneficiary ? "onBehalf" : "book";
  return (
    <Notice
      tone="info"
      title={t(`${section}.limitTitle`, { count: amenity.maxActiveBookingsPerUnit })}
      message={t(`${section}.limitMessage`)}
    />
  );
}

/** The day strip, the live grid and the confirmation of one amenity. */
export function SlotPicker({
  amenity,
  unitKey,
  beneficiary,
  initialDate,
  onBooked,
}: SlotPickerProps) {
  const { t } = useTranslation("amenities");
  const navigation = useNavigation();
  const { uid } = useCommunity();
  const now = useNow();
  const { date, setDate, firstDate, lastDate } = useBookableDate(amenity, now, initialDate);
  const { query, activeCount } = useDaySlots(amenity, { date, now, unitKey, viewerId: uid });
  const [selection, setSelection] = useState<{ amenityId: string; slot: Interval } | null>(null);

  const { timeZone, maxActiveBookingsPerUnit } = amenity;
  const isAtLimit = activeCount >= maxActiveBookingsPerUnit;
  const openingInterval = getOpeningInterval(amenity, date);
  const closures = amenity.closures.filter((closure) => isOverlapping(closure, openingInterval));
  const timeZoneHint = formatTimeZoneHint(timeZone);

  function selectSlot(slot: SlotAvailability) {
    if (slot.status === "yours") navigation.navigate("MyBookings");
    else setSelection({ amenityId: amenity.id, slot });
  }

  return (
    <>
      <DayStrip
        date={date}
        today={firstDate}
        firstDate={firstDate}
        lastDate={lastDate}
        onChange={setDate}
      />
      <Row gap="xs" wrap justify="space-between">
        <Text role="heading" variant="subheading">
          {t("slots.title")}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            formatSlotLength(amenity.slotMinutes),
            query.status === "ready" &&
              t("slots.usage", { used: activeCount, count: maxActiveBookingsPerUnit }),
          )}
        </Text>
      </Row>
      {isAtLimit ? <UnitLimitNotice amenity={amenity} beneficiary={beneficiary} /> : null}
      {closures.map((closure) => (
        <ClosureNotice key={closure.id} closure={closure} timeZone={timeZone} />
      ))}
      <QueryView query={query} skeleton="grid" compact>
        {({ slots }) => (
          <>
            <SlotGrid amenity={amenity} slots={slots} isAtLimit={isAtLimit} onSelect={selectSlot} />
            {slots.some(({ status }) => status === "free") ? null : (
              <Notice tone="neutral" title={t("slots.noneFree")}>
                {date < lastDate ? (
                  <Row>
                    <Button
                      variant="link"
                      label={t("slots.nextDay")}
                      onPress={() => setDate(addDays(date, 1))}
                    />
                  </Row>
                ) : null}
              </Notice>
            )}
          </>
        )}
      </QueryView>
      {timeZoneHint ? (
        <Text variant="detail" color="textSecondary" align="center">
          {timeZoneHint}
        </Text>
      ) : null}
      {selection?.amenityId === amenity.id ? (
        <ConfirmBookingSheet
          amenity={amenity}
          slot={selection.slot}
          beneficiary={beneficiary}
          onBooked={onBooked}
          onClose={() => setSelection(null)}
        />
      ) : null}
    </>
  );
}
