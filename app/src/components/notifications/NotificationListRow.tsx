import type { NotificationRow } from "@commonkeep/domain/notifications/notificationDays";
import { memo } from "react";
import isEqual from "react-fast-compare";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSession } from "../../hooks/useSession";
import { formatInstant, joinDetails } from "../../i18n/formatters";
import { openNotification } from "../../stores/notificationStore";
import { fontFamilies, radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { NotificationIcon } from "./NotificationIcon";

export const NotificationListRow = memo(function NotificationListRow({
  newest,
  count,
  unreadIds,
}: NotificationRow) {
  const { t } = useTranslation("notifications");
  const styles = useStyles();
  const { uid } = useSession();
  const { kind, title, body, orgId, target, createdAt } = newest;
  const isUnread = unreadIds.length > 0;
  const details = joinDetails(
    formatInstant(createdAt, "time"),
    count > 1 && t("messageCount", { count }),
  );

  return (
    <Touchable
      label={[isUnread && t("unread"), title, body, details].filter(Boolean).join(", ")}
      onPress={() => openNotification({ userId: uid, orgId, target, unreadIds })}
      style={styles.row}
    >
      <NotificationIcon kind={kind} />
      <Column fill style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2} style={!isUnread && styles.readTitle}>
          {title}
        </Text>
        <Text variant="detail" color={isUnread ? "text" : "textSecondary"} numberOfLines={3}>
          {body}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </Column>
      {isUnread ? <View style={styles.unreadDot} /> : null}
    </Touchable>
  );
}, isEqual);

const useStyles = createStyles((colors) => ({
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
  texts: { gap: 2 },
  readTitle: { fontFamily: fontFamilies.medium },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
