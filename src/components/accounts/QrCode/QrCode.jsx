import { Suspense } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, View } from "react-native";

import { radii, spacing, useColors } from "#styles";

import { QrCodeSvg } from "./QrCodeSvg";

const CODE_SIZE = 176;
// Scanners need a blank margin around the code.
const FRAME_SIZE = CODE_SIZE + 2 * spacing.lg;

/** Dark on white in every theme. Renders nothing if its library fails to load. */
export function QrCode({ value, label }) {
  const colors = useColors();

  return (
    <ErrorBoundary fallback={null}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.frame, { backgroundColor: colors.paper }]}
      >
        <Suspense>
          <QrCodeSvg
            value={value}
            size={CODE_SIZE}
            color={colors.onPaper}
            backgroundColor={colors.paper}
          />
        </Suspense>
      </View>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignSelf: "center",
    padding: spacing.lg,
    borderRadius: radii.control,
  },
});
