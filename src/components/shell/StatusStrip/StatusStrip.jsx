import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { getToneTokens, radii, sizes, spacing, useColors } from "#styles";

import { Touchable } from "../../buttons/Touchable";
import { Icon } from "../../icons/Icon";
import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";

/** A compact notice below a screen's header. With `onPress` it is a button. */
export function StatusStrip({ icon, tone, title, detail, onPress }) {
  const colors = useColors();
  const { foreground, background } = getToneTokens(tone);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      aria-live="polite"
      onPress={onPress}
      style={[
        styles.strip,
        onPress && styles.pressable,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={foreground} size={18} />
      <Column gap="none" isFlexible>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color={foreground}>
            {detail}
          </AppText>
        )}
      </Column>
      {onPress && <Icon icon={ChevronRight} color={foreground} size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  pressable: { minHeight: sizes.touchTarget },
});
