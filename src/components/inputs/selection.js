/**
 * Describes a choice among options. With `isMultiple`, `value` is a list and
 * selecting an option toggles it.
 */
export function createSelection({ value, onChange, isMultiple }) {
  const selectedValues = isMultiple ? (value ?? []) : [value];
  const isSelected = (option) => selectedValues.includes(option.value);

  function selectOption(option) {
    if (!isMultiple) {
      onChange(option.value);
    } else if (isSelected(option)) {
      onChange(selectedValues.filter((item) => item !== option.value));
    } else {
      onChange([...selectedValues, option.value]);
    }
  }

  return {
    groupRole: isMultiple ? "group" : "radiogroup",
    optionRole: isMultiple ? "checkbox" : "radio",
    isSelected,
    selectOption,
  };
}
