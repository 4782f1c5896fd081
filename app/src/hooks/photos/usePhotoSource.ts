import type { PhotoSize } from "@commonkeep/domain/photos/photoFormat";
import { useEffect, useState } from "react";
import type { PhotoSource } from "../../services/mediaStore";
import { useServices } from "../../services/useServices";
import { useIsOffline } from "../../stores/sessionStore";

/** Returns where to load a photo from, or null until that is known. Reconnecting renews it, which retries a failed load. */
export function usePhotoSource(photoKey: string, size: PhotoSize) {
  const { mediaStore } = useServices();
  const isOffline = useIsOffline();
  const cacheKey = `${photoKey}_${size}`;
  const [source, setSource] = useState<PhotoSource & { cacheKey: string }>();

  useEffect(() => {
    let isActive = true;
    void mediaStore.urlFor(photoKey, size).then((result) => {
      if (isActive) setSource({ ...result, cacheKey });
    });
    return () => {
      isActive = false;
    };
  }, [mediaStore, photoKey, size, cacheKey, isOffline]);

  return source?.cacheKey === cacheKey ? source : null;
}
