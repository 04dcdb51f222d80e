import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

export function GestureRoot({ style, children }) {
  return (
    <GestureHandlerRootView style={[StyleSheet.absoluteFill, style]}>
      {children}
    </GestureHandlerRootView>
  );
}
