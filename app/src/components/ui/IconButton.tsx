import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { radius, sizes } from "../../theme/scales";
import { createStyles, useTheme } from "../../theme/useTheme";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const FOREGROUNDS = { outlined: "text", primary: "onPrimary", plain: "textSecondary" } as const;

interface IconButtonProps {
  label: string;
  icon: IconName;
  /** May return a promise, as for `Button`. */
  onPress(): unknown;
  variant?: keyof typeof FOREGROUNDS;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = "outlined",
  badgeCount = 0,
  disabled,
}: IconButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { runAction, isPending } = useAsyncAction(onPress);
  const foreground = FOREGROUNDS[variant];
  return (
    <Touchable
      label={badgeCount > 0 ? t("withCount", { label, count: badgeCount }) : label}
      disabled={disabled}
      onPress={() => void runAction()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={22} color={foreground} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.4 },
  badge: { position: "absolute", top: -3, right: -3 },
}));
