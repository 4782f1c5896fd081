import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { ListRow } from "./ListRow";
import { Text } from "./Text";

interface StepperProps {
  title: string;
  subtitle?: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  onChange(value: number): void;
}

/** A row that adjusts a small whole number. */
export function Stepper({
  title,
  subtitle,
  value,
  minimum,
  maximum,
  step = 1,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    // The focus stays on the button, and iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  const controls = (
    <Row gap="xs">
      <IconButton
        label={t("decrease", { label: title })}
        icon="remove"
        disabled={value <= minimum}
        onPress={() => changeValue(Math.max(minimum, value - step))}
      />
      <Text variant="subheading" align="center" style={{ minWidth: 32 }}>
        {value}
      </Text>
      <IconButton
        label={t("increase", { label: title })}
        icon="add"
        disabled={value >= maximum}
        onPress={() => changeValue(Math.min(maximum, value + step))}
      />
    </Row>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={controls} />;
}
