import { REVIEW_STATUSES } from "@commonkeep/domain/requests/requestState";
import { useTranslation } from "react-i18next";
import {
  selectRequestsByAction,
  selectRequestsByStatus,
  type RequestFilters,
} from "../../api/requests";
import { ACTIONS_BY_GROUP, type ActionGroup } from "../../hooks/requests/useManagerRequests";
import { useCount } from "../../hooks/useCount";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useCommunity } from "../../hooks/useSession";
import { radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const GROUPS = Object.keys(ACTIONS_BY_GROUP) as ActionGroup[];
const MAX_LABEL_FONT_SCALE = 1.4;

interface ActionCountsProps {
  filters: RequestFilters;
  selectedGroup: ActionGroup | null;
  /** The counts are read again when it changes. */
  refreshKey: string;
  /** Called with null when the selected group is tapped again. */
  onSelect(group: ActionGroup | null): void;
}

function ActionCount({
  group,
  filters,
  selectedGroup,
  refreshKey,
  onSelect,
}: ActionCountsProps & { group: ActionGroup }) {
  const { t } = useTranslation("requests");
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { orgId } = useCommunity();
  // Counting reviews by status includes the requests that have no pending action yet.
  const count = useCount(
    group === "review"
      ? selectRequestsByStatus(orgId, filters, REVIEW_STATUSES)
      : selectRequestsByAction(orgId, filters, ACTIONS_BY_GROUP[group]),
    refreshKey,
  );
  const isSelected = group === selectedGroup;
  const label = t(`managerList.groups.${group}`);
  const countColor = group === "review" ? "warning" : "text";

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={count === undefined ? label : t("managerList.groupCount", { label, count })}
      onPress={() => onSelect(isSelected ? null : group)}
      style={[styles.cell, isTextLarge && styles.halfWidth, isSelected && styles.selected]}
    >
      <Text variant="title" color={count ? countColor : "textSecondary"}>
        {count ?? "–"}
      </Text>
      <Text
        variant="caption"
        color={isSelected ? "primary" : "textSecondary"}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** How many requests wait for each kind of step. A tap narrows the list to that kind. */
export function ActionCounts(props: ActionCountsProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {GROUPS.map((group) => (
        <ActionCount key={group} group={group} {...props} />
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: spacing.xs },
  cell: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  halfWidth: { width: "50%" },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
