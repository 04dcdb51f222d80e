import Check from "lucide-react-native/icons/check";
import { StyleSheet } from "react-native";

import { spacing } from "#styles";

import { Chip } from "../../buttons/Chip";
import { Row } from "../../layout/Row";
import { FieldFrame } from "../FieldFrame";
import { createSelection } from "../selection";

/** An OptionList for short labels, laid out as chips. */
export function ChipGroup({
  options,
  value,
  onChange,
  isMultiple,
  ref,
  ...frameProps
}) {
  const selection = createSelection({ value, onChange, isMultiple });
  return (
    <FieldFrame {...frameProps}>
      <Row
        role={selection.groupRole}
        aria-label={frameProps.label}
        gap="none"
        canWrap
        style={styles.chips}
      >
        {options.map((option, index) => {
          const isSelected = selection.isSelected(option);
          return (
            <Chip
              key={String(option.value)}
              ref={index === 0 ? ref : undefined}
              role={selection.optionRole}
              aria-checked={isSelected}
              label={option.label}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => selection.selectOption(option)}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The touch targets of the chips already separate the rows.
  chips: { columnGap: spacing.sm },
});
