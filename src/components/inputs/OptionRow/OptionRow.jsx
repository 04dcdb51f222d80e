import { StyleSheet } from "react-native";

import { radii, sizes, spacing } from "#styles";

import { Touchable } from "../../buttons/Touchable";
import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";
import { OptionIndicator } from "./OptionIndicator";

/** One checkbox or radio button with its label. */
export function OptionRow({
  role,
  label,
  description,
  isChecked,
  isLabelHidden,
  ...touchableProps
}) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={isLabelHidden ? label : undefined}
      style={styles.row}
      {...touchableProps}
    >
      <OptionIndicator role={role} isChecked={isChecked} />
      {!isLabelHidden && (
        <Column gap="none" isFlexible>
          <AppText
            weight={isChecked && role === "radio" ? "semibold" : "regular"}
            color={touchableProps.disabled ? "textMuted" : "text"}
          >
            {label}
          </AppText>
          {Boolean(description) && (
            <AppText variant="secondary" color="textMuted">
              {description}
            </AppText>
          )}
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.badge,
  },
});
