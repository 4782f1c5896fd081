import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "./ActionSheet";
import { IconButton } from "./IconButton";

interface MenuButtonProps extends Omit<ComponentProps<typeof ActionSheet>, "onClose"> {
  /** The accessible name; defaults to "More actions". */
  label?: string;
  disabled?: boolean;
}

/** The ellipsis button and the `ActionSheet` that it opens. */
export function MenuButton({ label, disabled, ...sheetProps }: MenuButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label={label ?? t("moreActions")}
        icon="ellipsis-horizontal"
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <ActionSheet {...sheetProps} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
