import type { TextInputProps } from "react-native";

export const NUMBER_INPUT_PROPS = {
  keyboardType: "decimal-pad",
  returnKeyType: "done",
  textAlign: "right",
  maxLength: 20,
} as const satisfies TextInputProps;

/** True for text whose value nobody could misread, so that its field need not say how it was read. */
export function isPlainNumber(text: string): boolean {
  return /^(0|[1-9]\d*)(\.\d{0,2})?$/.test(text);
}
