import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

const MARKERS = {
  done: { name: "checkmark-circle", color: "primary" },
  setback: { name: "alert-circle", color: "warning" },
  current: { name: "radio-button-on", color: "primary" },
  upcoming: { name: "ellipse-outline", color: "borderStrong" },
} as const;

export interface TimelineStep {
  state: keyof typeof MARKERS;
  title: string;
  detail?: string | null;
  note?: string | null;
}

export function TimelineRow({
  state,
  title,
  detail,
  note,
  isLast,
}: TimelineStep & { isLast: boolean }) {
  const { t } = useTranslation("requests");
  const styles = useStyles();
  const isUpcoming = state === "upcoming";
  const label = [t(`timeline.${state}`), title, detail, note].filter(Boolean).join(", ");
  return (
    <Row accessible aria-label={label} align="stretch">
      <Column gap="none" align="center">
        <Icon size={22} {...MARKERS[state]} />
        {isLast ? null : <View style={styles.connector} />}
      </Column>
      <Column gap="none" fill style={!isLast && styles.spaced}>
        <Text
          variant={isUpcoming ? "body" : "bodyStrong"}
          color={isUpcoming ? "textSecondary" : "text"}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        ) : null}
        {note ? <Text variant="detail">{note}</Text> : null}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.md },
}));
