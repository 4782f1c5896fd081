import { useTranslation } from "react-i18next";
import { TextField } from "./TextField";

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
  fill?: boolean;
}

export function SearchField({ label, value, onChange, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={label}
      hideLabel
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      action={
        value
          ? { label: t("clearSearch"), icon: "close-circle", onPress: () => onChange("") }
          : undefined
      }
    />
  );
}
