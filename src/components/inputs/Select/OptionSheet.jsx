import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../buttons/Button";
import { Sheet } from "../../overlays/Sheet";
import { AppText } from "../../texts/AppText";
import { OptionList } from "../OptionList";
import { SearchInput } from "../SearchInput";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

function foldText(text) {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, "");
}

export function OptionSheet({
  title,
  options,
  value,
  isMultiple,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const words = foldText(query).split(/\s+/);
  const matchingOptions = options.filter((option) =>
    words.every((word) => foldText(option.label).includes(word))
  );

  function handleChange(nextValue) {
    onChange(nextValue);
    if (!isMultiple) onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        isMultiple && <Button label={t("actions.done")} onPress={onClose} />
      }
    >
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <SearchInput
          label={t("inputs.search")}
          value={query}
          onChange={setQuery}
        />
      )}
      {matchingOptions.length === 0 ? (
        <AppText color="textMuted">{t("inputs.noOptions")}</AppText>
      ) : (
        <OptionList
          label={title}
          isLabelHidden
          options={matchingOptions}
          value={value}
          isMultiple={isMultiple}
          onChange={handleChange}
        />
      )}
    </Sheet>
  );
}
