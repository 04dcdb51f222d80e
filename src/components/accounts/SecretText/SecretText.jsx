import { Platform, StyleSheet, View } from "react-native";

import { radii, spacing, useColors } from "#styles";

import { AppText } from "../../texts/AppText";
import { CopyButton } from "../CopyButton";

/** A key or codes for the user to copy or write down, one per line. */
export function SecretText({ lines, copyLabel }) {
  const colors = useColors();
  const text = lines.join("\n");

  return (
    <>
      <View style={[styles.box, { backgroundColor: colors.surfaceMuted }]}>
        <AppText selectable align="center" style={styles.text}>
          {text}
        </AppText>
      </View>
      <CopyButton label={copyLabel} text={text} />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  text: {
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    fontSize: 14,
    lineHeight: 26,
  },
});
