import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { radius, spacing } from "../../theme/scales";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Layout";
import { Touchable } from "../ui/Touchable";
import { Photo } from "./Photo";
import { PhotoViewer } from "./PhotoViewer";

/** More photos than this scroll sideways, and the first one shows their count. */
const MAX_FITTED_COUNT = 2;

function getTileStyle(index: number, photoCount: number): ViewStyle {
  if (photoCount > MAX_FITTED_COUNT) return { width: index === 0 ? 184 : 124 };
  return { flex: index === 0 ? 7 : 4 };
}

/** A row of photos; a tap opens the fullscreen viewer. Renders nothing without photos. */
export function PhotoStrip({ photoKeys }: { photoKeys: readonly string[] }) {
  const { t } = useTranslation("photos");
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photoKeys.length === 0) return null;

  const tiles = photoKeys.map((photoKey, index) => (
    <Touchable
      key={index}
      label={t("photo", { number: index + 1, count: photoKeys.length })}
      onPress={() => setOpenIndex(index)}
      style={getTileStyle(index, photoKeys.length)}
    >
      <Photo
        photoKey={photoKey}
        size={index === 0 ? "full" : "thumbnail"}
        style={[styles.photo, photoKeys.length === 1 && styles.onlyPhoto]}
      />
      {index === 0 && photoKeys.length > MAX_FITTED_COUNT ? (
        <View style={styles.count}>
          <Chip icon="images" label={String(photoKeys.length)} />
        </View>
      ) : null}
    </Touchable>
  ));

  return (
    <>
      {photoKeys.length > MAX_FITTED_COUNT ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroll}
          contentContainerStyle={styles.scrollContent}
        >
          {tiles}
        </ScrollView>
      ) : (
        <Row gap="sm">{tiles}</Row>
      )}
      {openIndex === null ? null : (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: 140, borderRadius: radius.control },
  onlyPhoto: { height: 190 },
  count: { position: "absolute", left: spacing.sm, bottom: spacing.sm },
  scroll: { flexGrow: 0, borderRadius: radius.control },
  scrollContent: { gap: spacing.sm },
});
