import type { Role } from "@commonkeep/domain/accounts/documents";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import managerImage from "../../../assets/roles/manager.svg";
import memberImage from "../../../assets/roles/member.svg";
import providerImage from "../../../assets/roles/provider.svg";
import { radius, spacing } from "../../theme/scales";
import { PressableCard } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

const IMAGES = { member: memberImage, manager: managerImage, provider: providerImage };

interface RoleCardProps {
  role: Role;
  isSelected: boolean;
  onPress(): void;
}

export function RoleCard({ role, isSelected, onPress }: RoleCardProps) {
  const { t } = useTranslation("accounts");
  const title = t(`roles.${role}.title`);
  const description = t(`roles.${role}.description`);
  return (
    <PressableCard
      role="radio"
      label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      variant={isSelected ? "selected" : "surface"}
      onPress={onPress}
      style={styles.card}
    >
      <Row>
        <Image source={IMAGES[role]} style={styles.image} />
        <Column gap="none" fill>
          <Text variant="subheading">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        </Column>
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={isSelected ? "primary" : "borderStrong"}
        />
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  image: { width: 80, height: 80, borderRadius: radius.tile },
});
