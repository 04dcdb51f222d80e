import Hospital from "lucide-react-native/icons/hospital";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { Button, Chip, Column, IconButton, Input, Row } from "#components";
import { useHospitalSuggestionsQuery } from "#hooks";

const MAX_NAME_LENGTH = 200;
const MAX_SUGGESTION_COUNT = 4;

function HospitalNameInput({ formId, value, onSelect, ...inputProps }) {
  const { data: hospitals = [] } = useHospitalSuggestionsQuery(formId);
  const searchText = value.trim().toLowerCase();
  const suggestions = hospitals
    .filter(
      ({ name }) => name !== value && name.toLowerCase().includes(searchText)
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Column gap="xs">
      <Input
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={value}
        {...inputProps}
      />
      {suggestions.length > 0 && (
        <Row gap="xs" canWrap>
          {suggestions.map((hospital) => (
            <Chip
              key={hospital.name}
              icon={Hospital}
              label={hospital.name}
              onPress={() => onSelect(hospital)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

export function HospitalInput({ context, ...inputProps }) {
  const { form, question, setAnswer } = context;

  function selectHospital({ name, address }) {
    setAnswer(question.path, name);
    // Even an empty address replaces the previous hospital's.
    setAnswer(question.addressPath, address);
  }

  return (
    <HospitalNameInput
      formId={form.id}
      onSelect={selectHospital}
      {...inputProps}
    />
  );
}

export function HospitalListInput({
  context: { form, question },
  value,
  onChange,
  ...firstInputProps
}) {
  const { t } = useTranslation("forms");
  const names = value?.length > 0 ? value : [""];

  function renderName(name, index) {
    const setName = (text) =>
      onChange(
        names.map((item, itemIndex) => (itemIndex === index ? text : item))
      );
    const label = t("hospitals.item", { number: index + 1 });
    const removeButton = (
      <IconButton
        isPlain
        icon={X}
        color="textMuted"
        label={t("answers.removeItem", { label })}
        onPress={() =>
          onChange(names.filter((item, itemIndex) => itemIndex !== index))
        }
      />
    );
    return (
      <HospitalNameInput
        key={index}
        formId={form.id}
        label={label}
        value={name}
        trailing={names.length > 1 && removeButton}
        onChange={setName}
        onSelect={(hospital) => setName(hospital.name)}
        {...(index === 0 && firstInputProps)}
      />
    );
  }

  return (
    <Column>
      {names.map(renderName)}
      {names.length < question.maxLength && names.at(-1) !== "" && (
        <Button
          isCompact
          variant="tonal"
          icon={Plus}
          label={t("hospitals.add")}
          onPress={() => onChange([...names, ""])}
        />
      )}
    </Column>
  );
}
