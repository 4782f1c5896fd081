import type { ComponentProps } from "react";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { PhotoThumbnail } from "./PhotoThumbnail";

/** The thumbnail beside a list row's text. Renders nothing with large text, which needs the width. */
export function RowThumbnail(props: ComponentProps<typeof PhotoThumbnail>) {
  return useIsTextLarge() ? null : <PhotoThumbnail {...props} />;
}
