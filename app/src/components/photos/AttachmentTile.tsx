import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { PhotoAttachment } from "../../hooks/photos/attachmentStore";
import { radius, sizes, spacing } from "../../theme/scales";
import { createStyles, useTheme } from "../../theme/useTheme";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Photo } from "./Photo";

const TILE_SIZE = 88;

interface AttachmentTileProps {
  item: PhotoAttachment;
  /** The position among the form's photos, from 1, and their count. */
  number: number;
  count: number;
  onOpen(): void;
  onRetry(): void;
  onRemove(): void;
}

/** One photo of a form, with its upload state and a remove button. */
export function AttachmentTile({
  item,
  number,
  count,
  onOpen,
  onRetry,
  onRemove,
}: AttachmentTileProps) {
  const { t } = useTranslation("photos");
  const { colors } = useTheme();
  const styles = useStyles();
  const { status, localUri, photoKey } = item;
  const labels = {
    uploading: t("uploadingPhoto", { number }),
    uploaded: t("photo", { number, count }),
    failed: t("retryUpload", { number }),
  };

  return (
    <View>
      <Touchable
        label={labels[status]}
        disabled={status === "uploading"}
        onPress={status === "failed" ? onRetry : onOpen}
        style={styles.tile}
      >
        {localUri ? <Image source={localUri} style={StyleSheet.absoluteFill} /> : null}
        {!localUri && photoKey ? (
          <Photo photoKey={photoKey} size="thumbnail" style={StyleSheet.absoluteFill} />
        ) : null}
        {status === "uploading" ? (
          <View style={[StyleSheet.absoluteFill, styles.scrim]}>
            <ActivityIndicator color={colors.onViewer} />
          </View>
        ) : null}
        {status === "failed" ? (
          <View style={styles.retryBar}>
            <Icon name="refresh" size={14} color="onDangerSurface" />
            <Text variant="label" color="onDangerSurface" maxFontSizeMultiplier={1.3}>
              {t("retry")}
            </Text>
          </View>
        ) : null}
      </Touchable>
      <Touchable label={t("remove", { number })} onPress={onRemove} style={styles.removeTarget}>
        <View style={styles.removeBadge}>
          <Icon name="close" size={16} color="onViewer" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    justifyContent: "flex-end",
    borderRadius: radius.control,
    overflow: "hidden",
    backgroundColor: colors.surfaceMuted,
  },
  scrim: { alignItems: "center", justifyContent: "center", backgroundColor: colors.overlay },
  retryBar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: 6,
    backgroundColor: colors.dangerSurface,
  },
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: 5,
  },
  removeBadge: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.viewerBackground,
  },
}));
