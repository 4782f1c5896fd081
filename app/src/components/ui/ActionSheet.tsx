import { StyleSheet, View } from "react-native";
import { showErrorToast } from "../../stores/overlayStore";
import { useIsOffline } from "../../stores/sessionStore";
import { sizes, spacing } from "../../theme/scales";
import { Icon, type IconName } from "./Icon";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface SheetAction {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  requiresNetwork?: boolean;
  /** Runs after `onClose`. A rejection becomes a toast. */
  onPress(): unknown;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** False and null entries are skipped. */
  actions: readonly (SheetAction | false | null)[];
  onClose(): void;
}

export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps) {
  const isOffline = useIsOffline();

  async function runAction(action: SheetAction) {
    onClose();
    await action.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View>
        {actions.map((action, index) => {
          if (!action) return null;
          const { label, icon, isDestructive, isSelected, requiresNetwork } = action;
          const isDisabled = isOffline && requiresNetwork === true;
          return (
            <Touchable
              key={index}
              label={label}
              role={isSelected === undefined ? "button" : "radio"}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => void runAction(action).catch(showErrorToast)}
              style={[styles.row, isDisabled && styles.disabled]}
            >
              {icon ? (
                <Icon name={icon} size={22} color={isDestructive ? "danger" : "textSecondary"} />
              ) : null}
              <Text
                variant={isSelected ? "bodyStrong" : "body"}
                color={isDestructive ? "danger" : "text"}
                fill
              >
                {label}
              </Text>
              {isSelected ? <Icon name="checkmark" size={22} color="primary" /> : null}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: sizes.field },
  disabled: { opacity: 0.45 },
});
