import { StyleSheet, View } from "react-native";

/** The website uses pointer events, which need no gesture root. */
export function GestureRoot({ style, children }) {
  return <View style={[StyleSheet.absoluteFill, style]}>{children}</View>;
}
