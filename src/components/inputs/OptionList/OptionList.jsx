import { View } from "react-native";

import { FieldFrame } from "../FieldFrame";
import { OptionRow } from "../OptionRow";
import { createSelection } from "../selection";

/**
 * Radio buttons or, with `isMultiple`, checkboxes.
 *
 * @param {object} props
 * @param {{value: unknown, label: string, description?: string, isDisabled?: boolean}[]} props.options
 */
export function OptionList({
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
      <View role={selection.groupRole} aria-label={frameProps.label}>
        {options.map((option, index) => (
          <OptionRow
            key={String(option.value)}
            ref={index === 0 ? ref : undefined}
            role={selection.optionRole}
            label={option.label}
            description={option.description}
            disabled={option.isDisabled}
            isChecked={selection.isSelected(option)}
            onPress={() => selection.selectOption(option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
