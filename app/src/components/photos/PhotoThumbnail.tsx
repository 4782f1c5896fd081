import { radius } from "../../theme/scales";
import type { IconName } from "../ui/Icon";
import { IconBox } from "../ui/IconBox";
import { Photo } from "./Photo";

interface PhotoThumbnailProps {
  photoKey?: string;
  /** The side of the square. */
  size: number;
  /** Shown where there is no photo. */
  fallbackIcon?: IconName;
}

export function PhotoThumbnail({
  photoKey,
  size,
  fallbackIcon = "construct-outline",
}: PhotoThumbnailProps) {
  if (!photoKey) return <IconBox icon={fallbackIcon} tone="primary" size={size} />;
  return (
    <Photo
      photoKey={photoKey}
      size="thumbnail"
      style={{ width: size, height: size, borderRadius: radius.tile }}
    />
  );
}
