import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";
import { CountBadge } from "../components/ui/CountBadge";
import { Icon, type IconName } from "../components/ui/Icon";
import { Text } from "../components/ui/Text";
import { Touchable } from "../components/ui/Touchable";
import { fontFamilies, radius, sizes, spacing } from "../theme/scales";
import { createStyles } from "../theme/useTheme";
import type { TabParams } from "./routes";

const PILL_WIDTH = 48;
const PILL_HEIGHT = 30;
const PILL_TOP = 7;
const PILL_TIMING = { duration: 210, easing: Easing.out(Easing.cubic) };
/** Below this tab width the longest label needs tighter letters. */
const NARROW_TAB_WIDTH = 64;

const ICONS: Record<keyof TabParams, [idle: IconName, selected: IconName]> = {
  Home: ["home-outline", "home"],
  Requests: ["construct-outline", "construct"],
  Book: ["calendar-outline", "calendar"],
  Messages: ["chatbubble-outline", "chatbubble"],
  Community: ["megaphone-outline", "megaphone"],
  Amenities: ["calendar-outline", "calendar"],
  More: ["grid-outline", "grid"],
  Offers: ["flash-outline", "flash"],
  Jobs: ["briefcase-outline", "briefcase"],
  Invoices: ["receipt-outline", "receipt"],
};

/** The floating tab bar. A tab's badge is its `tabBarBadge` option. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabWidth = (useWindowDimensions().width - 2 * (spacing.md + 1)) / state.routes.length;
  const pillOffset = (state.index + 0.5) * tabWidth - PILL_WIDTH / 2;
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(pillOffset, PILL_TIMING) }],
  }));

  const bottom = Math.max(insets.bottom, spacing.md);

  return (
    <>
      {/* Keeps scrolling content from showing again below the bar. */}
      <View style={[styles.backdrop, { height: bottom + sizes.tabBar / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        <Animated.View style={[styles.pill, pillStyle]} />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const label = t(`tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? "primary" : "textSecondary";
          const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);

          function handlePress() {
            const event = navigation.emit({
              type: "tabPress",
              target: route.key,
              canPreventDefault: true,
            });
            if (isSelected || event.defaultPrevented) return;
            void selectionAsync();
            navigation.navigate(route.name);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              label={badgeCount > 0 ? t("withCount", { label, count: badgeCount }) : label}
              aria-selected={isSelected}
              onPress={handlePress}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon name={ICONS[name][isSelected ? 1 : 0]} size={22} color={color} />
                <CountBadge count={badgeCount} style={styles.badge} />
              </View>
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={[
                  isSelected && styles.selectedLabel,
                  tabWidth < NARROW_TAB_WIDTH && styles.narrowLabel,
                ]}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: "row",
    borderRadius: radius.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  pill: {
    position: "absolute",
    top: PILL_TOP,
    width: PILL_WIDTH,
    height: PILL_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  tab: { flex: 1, alignItems: "center", paddingTop: PILL_TOP, gap: 1 },
  icon: { width: PILL_WIDTH, height: PILL_HEIGHT, alignItems: "center", justifyContent: "center" },
  badge: { position: "absolute", top: -3, left: 28 },
  selectedLabel: { fontFamily: fontFamilies.semiBold },
  narrowLabel: { letterSpacing: -0.5 },
}));
