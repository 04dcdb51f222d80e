import Circle from "lucide-react-native/icons/circle";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { StyleSheet } from "react-native";

import { radii, sizes, spacing } from "#styles";

import { Touchable } from "../../buttons/Touchable";
import { Icon } from "../../icons/Icon";
import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";

const ICONS_BY_ROLE = {
  checkbox: { checked: SquareCheck, unchecked: Square },
  radio: { checked: CircleDot, unchecked: Circle },
};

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
      <Icon
        icon={ICONS_BY_ROLE[role][isChecked ? "checked" : "unchecked"]}
        color={isChecked ? "primary" : "inputBorder"}
        size={24}
      />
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
