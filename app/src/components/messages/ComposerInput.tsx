import { useTranslation } from "react-i18next";
import { TextInput, useWindowDimensions } from "react-native";
import { useIsOffline } from "../../stores/sessionStore";
import { MAX_FONT_SCALE, sizes, spacing, typography } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { useInputAppearance } from "../ui/useInputAppearance";

const MAX_HEIGHT = 120;
/** The padding and the border above and below the text. */
const FRAME_HEIGHT = sizes.touchTarget - typography.body.lineHeight;

interface ComposerInputProps {
  value: string;
  onChangeText(text: string): void;
}

/** Grows with its text up to `MAX_HEIGHT`, and then scrolls. It stays editable offline, for the draft. */
export function ComposerInput({ value, onChangeText }: ComposerInputProps) {
  const { t } = useTranslation("messages");
  const appearance = useInputAppearance();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <TextInput
      multiline
      aria-label={t("composer.label")}
      placeholder={t(isOffline ? "composer.offlinePlaceholder" : "composer.label")}
      value={value}
      onChangeText={onChangeText}
      {...appearance}
      // A multiline input does not always shrink when its text is cleared from code.
      style={[
        styles.input,
        value === "" && { height: FRAME_HEIGHT + typography.body.lineHeight * fontScale },
      ]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: FRAME_HEIGHT / 2 - 1,
    paddingBottom: FRAME_HEIGHT / 2 - 1,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.text,
  },
}));
