import { createContext, useContext, useEffect, useState } from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, spacing, useColors, useIsWideLayout } from "#styles";

import { GestureRoot } from "../../wrappers/GestureRoot";
import { KeyboardAvoidingView } from "../../wrappers/Keyboard";
import { SlideInView } from "./SlideInView";

/** Lets a nested sheet replace its parent's backdrop and hide it from screen readers. */
const SetIsCoveredContext = createContext(null);

function useCoverParentSheet() {
  const setIsParentCovered = useContext(SetIsCoveredContext);
  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);
}

/** The modal, backdrop and surface of a Sheet. */
export function SheetSurface({ label, maxWidth, onRequestClose, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isDialog = useIsWideLayout();
  const [isCovered, setIsCovered] = useState(false);
  useCoverParentSheet();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // Only in a browser is the nested sheet rendered outside this one.
      aria-hidden={Platform.OS === "web" && isCovered}
      onRequestClose={onRequestClose}
    >
      {/* On Android, a modal is outside the app's own gesture root. */}
      <GestureRoot style={!isCovered && { backgroundColor: colors.overlay }}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onRequestClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.frame,
            isDialog && styles.dialogFrame,
            { paddingTop: insets.top + spacing.xl },
          ]}
        >
          <SlideInView
            onAccessibilityEscape={onRequestClose}
            style={[
              styles.surface,
              isDialog ? styles.dialog : styles.sheet,
              {
                maxWidth,
                paddingBottom: insets.bottom + 20,
                backgroundColor: colors.surface,
                borderColor: colors.border,
              },
            ]}
          >
            <SetIsCoveredContext value={setIsCovered}>
              {children}
            </SetIsCoveredContext>
          </SlideInView>
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  dialogFrame: { justifyContent: "center" },
  surface: { width: "100%", flexShrink: 1, paddingTop: spacing.lg },
  sheet: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialog: {
    marginBottom: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
