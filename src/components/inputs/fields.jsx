/** The inputs, bound to a form by `control` and `name`. */
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Checkbox } from "./Checkbox";
import { ChipGroup } from "./ChipGroup";
import { DateTimeInput } from "./DateTimeInput";
import { Input } from "./Input";
import { OptionList } from "./OptionList";
import { PasswordInput } from "./PasswordInput";
import { Select } from "./Select";
import { ToggleRow } from "./ToggleRow";

/** Returns the `value`, `onChange`, `error` and `ref` props of an input. */
export function useFieldProps({ control, name }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ control, name });
  // A Joi message is an i18next key; a server error is already translated.
  const message =
    error?.type === "server" ? error.message : error && t(error.message);
  return { value, onChange, ref, error: message };
}

function createField(InputComponent, defaultProps) {
  return function Field({ control, name, onChange, ...inputProps }) {
    const fieldProps = useFieldProps({ control, name });

    function handleChange(value) {
      fieldProps.onChange(value);
      onChange?.(value);
    }

    return (
      <InputComponent
        {...defaultProps}
        {...fieldProps}
        {...inputProps}
        onChange={handleChange}
      />
    );
  };
}

export const CheckboxField = createField(Checkbox);
export const ChipGroupField = createField(ChipGroup);
export const DateField = createField(DateTimeInput, { mode: "date" });
export const MoneyField = createField(Input, {
  prefix: "£",
  inputMode: "decimal",
});
export const OptionListField = createField(OptionList);
export const PasswordField = createField(PasswordInput);
export const SelectField = createField(Select);
export const TextField = createField(Input);
export const TimeField = createField(DateTimeInput, { mode: "time" });
export const ToggleField = createField(ToggleRow);
