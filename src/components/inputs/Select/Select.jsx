import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PickerButton } from "../PickerButton";
import { OptionSheet } from "./OptionSheet";

/** An OptionList for many options, in a searchable sheet. */
export function Select({
  options,
  value,
  onChange,
  isMultiple,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = options
    .filter((option) => [value].flat().includes(option.value))
    .map((option) => option.label)
    .join(", ");
  return (
    <>
      <PickerButton
        icon={ChevronDown}
        text={text}
        placeholder={t("inputs.choose")}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <OptionSheet
          title={buttonProps.label}
          options={options}
          value={value}
          isMultiple={isMultiple}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
