import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, useColors } from "#styles";

import { Touchable } from "../../buttons/Touchable";
import { Icon } from "../../icons/Icon";
import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";
import { RowDividerContext } from "../ListCard/RowDividerContext";

/**
 * A row of a ListCard or of a sheet's menu. With `onPress` it is a button, so
 * `trailing` must not hold another. `children` go below the subtitle.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color,
  hasChevron = true,
  children,
  ...touchableProps
}) {
  const colors = useColors();
  const hasDivider = useContext(RowDividerContext);
  const isPressable = Boolean(touchableProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container
      style={[
        styles.row,
        hasDivider && { borderTopWidth: 1, borderColor: colors.border },
      ]}
      {...touchableProps}
    >
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <Column gap="none" isFlexible>
        <AppText variant="subheading" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {Boolean(value) && (
        <AppText
          variant="secondary"
          color="textMuted"
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {isPressable && hasChevron && <Icon icon={ChevronRight} size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    outlineOffset: -2,
  },
  value: { maxWidth: "50%" },
});
