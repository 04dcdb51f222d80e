import Animated, { useReducedMotion } from "react-native-reanimated";

const SLIDE_IN_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 48 }] } },
  animationDuration: 160,
  animationTimingFunction: "ease-out",
};

export function SlideInView({ style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[style, !isMotionReduced && SLIDE_IN_ANIMATION]}
      {...viewProps}
    />
  );
}
