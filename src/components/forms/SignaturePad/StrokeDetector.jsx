import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

/** Reports each stroke on its child. The callbacks receive `{x, y}` in points. */
export function StrokeDetector({ onBegin, onMove, onEnd, children }) {
  const gesture = usePanGesture({
    testID: "signature",
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin,
    onUpdate: onMove,
    onFinalize: onEnd,
  });
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
