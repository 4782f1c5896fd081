import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "aria-label" | "accessibilityLabel"
> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a labelled button that dims while pressed. */
export function Touchable({ label, style, role = "button", ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
