import { addDays } from "@commonkeep/domain/common/time";
import { selectionAsync } from "expo-haptics";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, type ScrollView } from "react-native";
import { formatDate } from "../../i18n/formatters";
import { useServices } from "../../services/useServices";
import { MAX_FONT_SCALE, radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { ScrollingRow } from "../ui/ScrollingRow";
import { SectionHeader } from "../ui/SectionHeader";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const DAY_COUNT = 15;
const DAY_WIDTH = 50;
/** The number of days that stay in view before the selected one. */
const LEADING_DAY_COUNT = 2;

interface DayStripProps {
  date: string;
  today: string;
  /** Without these, any date can be picked. */
  firstDate?: string;
  lastDate?: string;
  onChange(date: string): void;
}

/** Returns the days from `today`, or the days around `date` if it is not among those. */
function listDays({ date, today, lastDate }: DayStripProps): string[] {
  const isNearToday = date >= today && date < addDays(today, DAY_COUNT);
  const startDate = isNearToday ? today : addDays(date, -LEADING_DAY_COUNT);
  return Array.from({ length: DAY_COUNT }, (_, index) => addDays(startDate, index)).filter(
    (day) => lastDate === undefined || day <= lastDate,
  );
}

/** The month, a link to the native date picker, and a row of days. */
export function DayStrip(props: DayStripProps) {
  const { date, today, firstDate, lastDate, onChange } = props;
  const { t } = useTranslation(["amenities", "common"]);
  const { DateTimePicker } = useServices();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const width = DAY_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const days = listDays(props);
  const scrollOffset = Math.max(days.indexOf(date) - LEADING_DAY_COUNT, 0) * (width + spacing.sm);
  useEffect(() => scrollRef.current?.scrollTo({ x: scrollOffset }), [scrollOffset, date]);

  function selectDay(day: string) {
    void selectionAsync();
    onChange(day);
  }

  return (
    <>
      <SectionHeader
        title={formatDate(date, "month")}
        action={{ label: t("days.pick"), onPress: () => setIsPickerOpen(true) }}
      />
      <ScrollingRow ref={scrollRef} role="radiogroup" aria-label={t("days.label")}>
        {days.map((day) => (
          <Touchable
            key={day}
            role="radio"
            label={formatDate(day, "weekdayMonthDay")}
            aria-checked={day === date}
            onPress={() => selectDay(day)}
            style={[styles.day, { width }, day === date && styles.selected]}
          >
            <Text variant="caption" color={day === date ? "onPrimary" : "textSecondary"}>
              {day === today ? t("common:time.today") : formatDate(day, "weekday")}
            </Text>
            <Text variant="subheading" color={day === date ? "onPrimary" : "text"}>
              {formatDate(day, "day")}
            </Text>
          </Touchable>
        ))}
      </ScrollingRow>
      {isPickerOpen ? (
        <DateTimePicker
          title={t("days.pick")}
          mode="date"
          value={date}
          minimumDate={firstDate}
          maximumDate={lastDate}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(day) => {
            setIsPickerOpen(false);
            onChange(day);
          }}
        />
      ) : null}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    alignItems: "center",
    paddingVertical: 9,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
