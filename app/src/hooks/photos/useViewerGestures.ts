import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const ANIMATION = { duration: 220 };
/** A swipe turns the page once it would cover this fraction of the width. */
const PAGE_TURN_FRACTION = 0.25;
/** A swipe counts as if it kept its final velocity for this long. */
const SWIPE_PROJECTION_SECONDS = 0.15;
const MAX_OVERSCROLL_PAGES = 0.15;
const CLOSE_DISTANCE = 140;

interface ViewerGestureOptions {
  pageCount: number;
  initialIndex: number;
  width: number;
  height: number;
  onClose(): void;
}

/** Swipe to turn the page, swipe down to close, pinch or double-tap to zoom, and drag while zoomed. */
export function useViewerGestures({
  pageCount,
  initialIndex,
  width,
  height,
  onClose,
}: ViewerGestureOptions) {
  const [index, setIndex] = useState(initialIndex);
  /** `index` for the UI thread, where it changes first. */
  const targetIndex = useSharedValue(initialIndex);
  /** In pages; fractional during a swipe. */
  const position = useSharedValue(initialIndex);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Keeps the zoomed page from leaving a gap at any edge. */
  function setOffset(x: number, y: number) {
    "worklet";
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -overflow * width, overflow * width));
    offsetY.set(clamp(y, -overflow * height, overflow * height));
  }

  function animateZoom(nextScale: number, x: number, y: number) {
    "worklet";
    scale.set(withTiming(nextScale, ANIMATION));
    offsetX.set(withTiming(x, ANIMATION));
    offsetY.set(withTiming(y, ANIMATION));
  }

  function turnPage(step: number) {
    "worklet";
    const nextIndex = clamp(targetIndex.get() + step, 0, pageCount - 1);
    targetIndex.set(nextIndex);
    position.set(withTiming(nextIndex, ANIMATION));
    animateZoom(1, 0, 0);
    scheduleOnRN(setIndex, nextIndex);
  }

  const pan = Gesture.Pan()
    .withTestId("photo-viewer-pan")
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) => {
      if (scale.get() > 1) {
        setOffset(offsetX.get() + changeX, offsetY.get() + changeY);
        return;
      }
      const draggedPosition = targetIndex.get() - translationX / width;
      position.set(
        clamp(draggedPosition, -MAX_OVERSCROLL_PAGES, pageCount - 1 + MAX_OVERSCROLL_PAGES),
      );
    })
    .onEnd(({ translationX, translationY, velocityX }, isCompleted) => {
      // A second finger cancels the swipe and starts a pinch.
      if (!isCompleted || scale.get() > 1) {
        position.set(withTiming(targetIndex.get(), ANIMATION));
        return;
      }
      if (translationY > Math.max(CLOSE_DISTANCE, 2 * Math.abs(translationX))) {
        scheduleOnRN(onClose);
        return;
      }
      const distance = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
      turnPage(Math.abs(distance) > width * PAGE_TURN_FRACTION ? -Math.sign(distance) : 0);
    });

  const pinch = Gesture.Pinch()
    .withTestId("photo-viewer-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      scale.set(nextScale);
      // The point between the fingers stays where it is.
      setOffset(
        offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio),
        offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio),
      );
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateZoom(nextScale, (x - width / 2) * (1 - nextScale), (y - height / 2) * (1 - nextScale));
    });

  const pagerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  const gesture = Gesture.Simultaneous(pan, pinch, doubleTap);
  return { index, turnPage, gesture, pagerStyle, zoomStyle };
}
