import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import neighborhoodImage from "../../../assets/neighborhood.svg";
import { useOpenTab } from "../../navigation/useStackNavigation";
import { spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

const IMAGE_ASPECT_RATIO = 390 / 170;

/** Fills Home while the community has no announcement, event or booking. */
export function WelcomeCard({ communityName }: { communityName: string }) {
  const { t } = useTranslation("community");
  const styles = useStyles();
  const openTab = useOpenTab();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.sky}>
        <Image source={neighborhoodImage} style={styles.image} />
      </View>
      <Column style={styles.content}>
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {t("home.welcomeTitle", { name: communityName })}
          </Text>
          <Text color="textSecondary">{t("home.welcomeMessage")}</Text>
        </Column>
        <Button
          compact
          variant="tinted"
          icon="chatbubble-outline"
          label={t("home.welcomeAction")}
          onPress={() => openTab("Messages")}
        />
      </Column>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  sky: { backgroundColor: colors.authBackground },
  image: { width: "100%", aspectRatio: IMAGE_ASPECT_RATIO },
  content: { padding: spacing.lg },
}));
