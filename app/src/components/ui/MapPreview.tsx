import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { MapViewProps } from "../../services/types";
import { useServices } from "../../services/useServices";
import { radius } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";

export function MapPreview({ address, ...mapProps }: MapViewProps & { address: string }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t("map", { address })} style={styles.frame}>
      <MapView {...mapProps} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: 140,
    borderRadius: radius.tile + 2,
    overflow: "hidden",
    pointerEvents: "none",
    backgroundColor: colors.surfaceMuted,
  },
}));
