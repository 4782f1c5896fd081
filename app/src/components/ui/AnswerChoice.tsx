import { selectionAsync } from "expo-haptics";
import { StyleSheet } from "react-native";
import { TONES, type Tone } from "../../theme/colors";
import { radius, sizes, spacing } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface AnswerOption<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  icon: IconName;
  /** The option's colors while it is selected. */
  tone: Tone;
}

interface AnswerChoiceProps<Value> {
  options: readonly AnswerOption<Value>[];
  value: Value | null | undefined;
  disabled?: boolean;
  onChange(value: Value): void;
}

/** A row of large answers to one question, of which at most one is selected. */
export function AnswerChoice<Value extends string>({
  options,
  value,
  disabled,
  onChange,
}: AnswerChoiceProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" align="stretch" wrap role="radiogroup" style={disabled && styles.disabled}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const { foreground, background } = TONES[option.tone];
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.accessibleName ?? option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            style={[
              styles.option,
              {
                borderColor: colors[isSelected ? foreground : "border"],
                backgroundColor: colors[isSelected ? background : "surface"],
              },
            ]}
          >
            <Icon
              name={isSelected ? option.icon : "ellipse-outline"}
              size={18}
              color={isSelected ? foreground : "borderStrong"}
            />
            <Text variant="bodyStrong" color={isSelected ? foreground : "text"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile + 2,
    borderWidth: 1.5,
  },
  disabled: { opacity: 0.5 },
});
