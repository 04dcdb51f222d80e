import { StyleSheet, View } from "react-native";

export function SlideInView({ style, ...viewProps }) {
  const isMotionReduced = window.matchMedia("(prefers-reduced-motion)").matches;
  return (
    <View style={[style, !isMotionReduced && styles.slideIn]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  slideIn: {
    animationKeyframes: { from: { transform: "translateY(48px)" } },
    animationDuration: "160ms",
    animationTimingFunction: "ease-out",
  },
});
