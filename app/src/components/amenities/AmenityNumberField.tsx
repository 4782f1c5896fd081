import type { AMENITY_LIMITS } from "@commonkeep/domain/amenities/schemas";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { AmenityFormControl } from "../../hooks/amenities/useAmenityForm";
import { TextField } from "../ui/TextField";

interface AmenityNumberFieldProps {
  control: AmenityFormControl;
  name: keyof typeof AMENITY_LIMITS;
  fill?: boolean;
}

/** Returns null for blank `text`, and NaN, which the schema refuses, for anything but digits. */
function parseWholeNumber(text: string): number | null {
  if (text.trim() === "") return null;
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

/** A whole-number field of the amenity form. It shows the text as typed. */
export function AmenityNumberField({ control, name, fill }: AmenityNumberFieldProps) {
  const { t } = useTranslation("amenities");
  const { field, fieldState } = useController({ control, name });
  const [text, setText] = useState(String(field.value));
  return (
    <TextField
      ref={field.ref}
      fill={fill}
      label={t(`editor.${name}`)}
      hint={t(`editor.${name}Hint`)}
      error={fieldState.error?.message}
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        field.onChange(parseWholeNumber(nextText));
      }}
    />
  );
}
