import type { DeliveryStatus } from "@commonkeep/domain/messages/chatRows";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { joinDetails } from "../../i18n/formatters";
import { spacing } from "../../theme/scales";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const ICONS: Record<Exclude<DeliveryStatus, "failed">, IconName> = {
  sending: "time-outline",
  sent: "checkmark",
  read: "checkmark-done",
};

function RetryButton({ onRetry }: { onRetry?(): void }) {
  const { t } = useTranslation("messages");
  const label = t("delivery.failed");
  useAnnouncement(label);
  return (
    <Touchable label={label} disabled={!onRetry} hitSlop={spacing.md} onPress={onRetry}>
      <Row gap="xs" style={styles.line}>
        <Icon name="alert-circle" size={16} color="danger" />
        <Text variant="caption" color="danger">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface DeliveryLineProps {
  time: string;
  /** Null for another user's message. */
  status: DeliveryStatus | null;
  /** Without it, the retry button is disabled. */
  onRetry?(): void;
}

/** The line below a group of messages: its time, and for the user's own how far it got. */
export function DeliveryLine({ time, status, onRetry }: DeliveryLineProps) {
  const { t } = useTranslation("messages");
  if (status === "failed") return <RetryButton onRetry={onRetry} />;
  return (
    <Row gap="xs" style={styles.line}>
      <Text variant="caption" color="textSecondary">
        {joinDetails(time, status && t(`delivery.${status}`))}
      </Text>
      {status ? (
        <Icon
          name={ICONS[status]}
          size={15}
          color={status === "read" ? "primary" : "textSecondary"}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: spacing.xs, paddingVertical: 2 } });
