import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Chip,
  ChipGroup,
  Column,
  DateTimeInput,
  Input,
  OptionList,
  Row,
} from "#components";
import { addDays, fieldSchemas, formatDay, toDateString } from "#utils";

const TEXT_PROPS_BY_KIND = {
  line: { autoCapitalize: "words" },
  email: { inputMode: "email", autoCapitalize: "none" },
  gmcNumber: { inputMode: "numeric" },
  address: { multiline: true, autoCapitalize: "words" },
  paragraph: { multiline: true, autoCorrect: true, style: { minHeight: 132 } },
};

export function TextAnswerInput({ context: { question }, ...inputProps }) {
  return (
    <Input
      // A browser would otherwise store the patient's details for autofill.
      autoComplete="off"
      autoCorrect={false}
      maxLength={question.maxLength}
      isOptional={!question.isRequired && !question.hint}
      {...TEXT_PROPS_BY_KIND[question.kind]}
      {...inputProps}
    />
  );
}

export function BooleanInput({ context, ...inputProps }) {
  const { t } = useTranslation("forms");
  const options = [
    { value: true, label: t("answers.yes") },
    { value: false, label: t("answers.no") },
  ];
  return <ChipGroup options={options} {...inputProps} />;
}

export function ChoiceInput({ context: { question }, ...inputProps }) {
  return (
    <OptionList
      options={question.options}
      isMultiple={question.kind === "multipleChoice"}
      {...inputProps}
    />
  );
}

export function PastDateInput({ context, value, onChange, ...inputProps }) {
  // A browser reports "0002-01-12" while the year is being typed.
  const [partialDate, setPartialDate] = useState(null);
  const today = toDateString();

  function handleChange(date) {
    const isComplete = !fieldSchemas.date.validate(date).error;
    setPartialDate(isComplete ? null : date);
    onChange(isComplete ? date : null);
  }

  return (
    <Column gap="xs">
      <DateTimeInput
        mode="date"
        max={today}
        value={value ?? partialDate}
        onChange={handleChange}
        {...inputProps}
      />
      <Row canWrap>
        {[today, addDays(today, -1)].map((date) => (
          <Chip
            key={date}
            label={formatDay(date)}
            isSelected={date === value}
            onPress={() => handleChange(date)}
          />
        ))}
      </Row>
    </Column>
  );
}
