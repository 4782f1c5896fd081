import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

/** A shorter movement is a tap on a control inside the dragged view. */
const ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** Returns a gesture that drags a sheet down, and the sheet's style. A long or fast drag calls `onDismiss`. */
export function useDragToDismiss(onDismiss: () => void) {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const gesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .runOnJS(true)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // The sheet stays mounted if `onDismiss` asks about unsaved edits.
      offset.set(withTiming(0));
      if (isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY))
        onDismiss();
    });
  return { gesture, dragStyle };
}
