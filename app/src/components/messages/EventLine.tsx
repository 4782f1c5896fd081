import type { Message } from "@commonkeep/domain/messages/documents";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDateAndTime, formatInstant, joinDetails } from "../../i18n/formatters";
import { spacing } from "../../theme/scales";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type ThreadEvent = NonNullable<Message["event"]>;

const ICONS: Record<ThreadEvent["type"], IconName> = {
  joined: "person-add-outline",
  moved: "swap-horizontal",
  assigned: "briefcase-outline",
  scheduled: "calendar-outline",
  rescheduled: "calendar-outline",
  started: "hammer-outline",
  completed: "checkmark-circle-outline",
  no_access: "lock-closed-outline",
  revisit_requested: "refresh",
  cap_requested: "trending-up",
  cap_approved: "checkmark-circle-outline",
  cap_declined: "close-circle-outline",
  confirmed: "shield-checkmark-outline",
  cancelled: "close-circle-outline",
  voided: "close-circle-outline",
  invoiced: "receipt-outline",
  disputed: "alert-circle-outline",
  paid: "card-outline",
  payment_failed: "alert-circle-outline",
};

/** Either side can cause these, so the line says who did. */
const ATTRIBUTED_TYPES: ThreadEvent["type"][] = ["cancelled", "voided"];

interface EventLineProps {
  event: ThreadEvent;
  createdAt: Date;
  actorName: string | undefined;
  /** The property's zone, for a visit time. */
  timeZone: string | undefined;
}

export function EventLine({ event, createdAt, actorName, timeZone }: EventLineProps) {
  const { t } = useTranslation("messages");
  const eventText = t(`events.${event.type}`, { name: actorName ?? "" });
  const text = joinDetails(
    actorName && ATTRIBUTED_TYPES.includes(event.type)
      ? t("eventByActor", { event: eventText, name: actorName })
      : eventText,
    "amountText" in event && event.amountText,
    "visitAt" in event && event.visitAt
      ? formatDateAndTime(event.visitAt, timeZone)
      : formatInstant(createdAt, "time"),
  );
  return (
    <Row justify="center" style={styles.line}>
      <Icon name={ICONS[event.type]} size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary" align="center" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6, paddingVertical: spacing.xs },
  text: { flexShrink: 1 },
});
