import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useColors, useIsNarrowLayout } from "#styles";

import { Touchable } from "../../buttons/Touchable";
import { AppText } from "../../texts/AppText";

/** Switches between views. With `isStretched` it fills its parent's width. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isStretched,
}) {
  const colors = useColors();
  const isNarrowLayout = useIsNarrowLayout();
  const selectedStyle = {
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}`,
  };
  return (
    <View style={!isStretched && styles.container}>
      <View
        role="tablist"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.target, !isStretched && styles.contentSizedTarget]}
            >
              <View
                style={[
                  styles.segment,
                  (isStretched || isNarrowLayout) && styles.compactSegment,
                  isSelected && selectedStyle,
                ]}
              >
                <AppText
                  variant={isNarrowLayout ? "badge" : "label"}
                  color={isSelected ? "text" : "textMuted"}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", maxWidth: "100%" },
  track: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.control,
  },
  target: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  contentSizedTarget: { minWidth: sizes.touchTarget },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.badge,
  },
  compactSegment: { paddingHorizontal: spacing.xs },
});
