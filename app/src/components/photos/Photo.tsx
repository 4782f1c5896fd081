import type { PhotoSize } from "@commonkeep/domain/photos/photoFormat";
import { Image } from "expo-image";
import { memo, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { usePhotoSource } from "../../hooks/photos/usePhotoSource";
import { createStyles } from "../../theme/useTheme";
import { Icon } from "../ui/Icon";

interface PhotoProps {
  photoKey: string;
  size: PhotoSize;
  /** Must give the photo its dimensions. */
  style?: StyleProp<ViewStyle>;
  contentFit?: "cover" | "contain";
  loadingContent?: ReactNode;
  errorContent?: ReactNode;
}

/** A stored photo. It is decorative: the control around it carries the label. */
export const Photo = memo(function Photo({
  photoKey,
  size,
  style,
  contentFit = "cover",
  loadingContent,
  errorContent = <Icon name="image-outline" size={24} color="textSecondary" />,
}: PhotoProps) {
  const styles = useStyles();
  const source = usePhotoSource(photoKey, size);
  const [result, setResult] = useState<{ photoKey: string; status: "loaded" | "failed" }>();
  const status = result?.photoKey === photoKey ? result.status : "loading";

  return (
    <View aria-busy={status === "loading"} style={[styles.frame, style]}>
      {status === "loading" ? loadingContent : null}
      {status === "failed" ? errorContent : null}
      <Image
        source={source}
        recyclingKey={photoKey}
        contentFit={contentFit}
        cachePolicy="memory-disk"
        loading="eager"
        accessibilityLabel=""
        onLoad={() => setResult({ photoKey, status: "loaded" })}
        onError={() => setResult({ photoKey, status: "failed" })}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
    backgroundColor: colors.surfaceMuted,
  },
}));
