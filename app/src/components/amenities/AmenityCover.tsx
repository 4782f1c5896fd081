import type { Amenity, CoverArt } from "@commonkeep/domain/amenities/documents";
import { Image } from "expo-image";
import type { ComponentProps } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import clubhouse from "../../../assets/covers/clubhouse.svg";
import grill from "../../../assets/covers/grill.svg";
import gym from "../../../assets/covers/gym.svg";
import pool from "../../../assets/covers/pool.svg";
import rooftop from "../../../assets/covers/rooftop.svg";
import tennisCourt from "../../../assets/covers/tennis-court.svg";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { radius } from "../../theme/scales";
import { Photo } from "../photos/Photo";

const ART_SOURCES = {
  clubhouse,
  tennis_court: tennisCourt,
  pool,
  gym,
  grill,
  rooftop,
} satisfies Record<CoverArt, unknown>;

export type Cover = Pick<Amenity, "coverArt" | "coverPhotoKey">;

/** The photo of an amenity, else its art, at 4:3. Decorative. */
export function AmenityCover({ cover, style }: { cover: Cover; style?: StyleProp<ViewStyle> }) {
  const art = (
    <Image
      source={ART_SOURCES[cover.coverArt]}
      accessibilityLabel=""
      loading="eager"
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {cover.coverPhotoKey ? (
        <Photo
          photoKey={cover.coverPhotoKey}
          size="thumbnail"
          errorContent={art}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        art
      )}
    </View>
  );
}

/** The cover beside an amenity's details. Renders nothing with large text, which needs the width. */
export function AmenityThumbnail(props: ComponentProps<typeof AmenityCover>) {
  return useIsTextLarge() ? null : <AmenityCover {...props} />;
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, borderRadius: radius.tile, overflow: "hidden" },
});
