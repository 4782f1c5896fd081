import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Photo } from "../photos/Photo";
import { PhotoViewer } from "../photos/PhotoViewer";
import { Touchable } from "../ui/Touchable";

const GRID_WIDTH = 208;
const TILE_SIZE = (GRID_WIDTH - spacing.xs) / 2;

interface MessagePhotosProps {
  photoKeys: string[];
  senderName: string;
  onLongPress(): void;
}

/** The photos of a message in two columns. With an odd count, the first spans both. */
export function MessagePhotos({ photoKeys, senderName, onLongPress }: MessagePhotosProps) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const count = photoKeys.length;
  return (
    <View style={styles.frame}>
      <View style={styles.grid}>
        {photoKeys.map((photoKey, index) => {
          const isWide = index === 0 && count % 2 === 1;
          return (
            <Touchable
              key={index}
              label={t("photoLabel", { number: index + 1, count, name: senderName })}
              onPress={() => setOpenIndex(index)}
              onLongPress={onLongPress}
            >
              <Photo
                photoKey={photoKey}
                size={isWide ? "full" : "thumbnail"}
                style={isWide ? styles.widePhoto : styles.tile}
              />
            </Touchable>
          );
        })}
      </View>
      {openIndex === null ? null : (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    padding: spacing.xs,
    borderRadius: radius.control + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  grid: {
    width: GRID_WIDTH,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    borderRadius: radius.tile + 2,
    overflow: "hidden",
  },
  widePhoto: { width: GRID_WIDTH, height: GRID_WIDTH * 0.75 },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
}));
