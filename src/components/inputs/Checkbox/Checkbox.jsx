import { FieldFrame } from "../FieldFrame";
import { OptionRow } from "../OptionRow";

export function Checkbox({
  value,
  onChange,
  error,
  isDisabled,
  ...optionProps
}) {
  return (
    <FieldFrame error={error}>
      <OptionRow
        role="checkbox"
        isChecked={Boolean(value)}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        {...optionProps}
      />
    </FieldFrame>
  );
}
