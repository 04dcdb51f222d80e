import { Fragment, useEffect, useRef } from "react";

import { isQuestionApplicable } from "#utils";

import {
  BooleanInput,
  ChoiceInput,
  PastDateInput,
  TextAnswerInput,
} from "./answerInputs";
import { HospitalInput, HospitalListInput } from "./hospitalInputs";
import { RecommendationListInput } from "./RecommendationListInput";

const INPUTS_BY_KIND = {
  line: TextAnswerInput,
  email: TextAnswerInput,
  gmcNumber: TextAnswerInput,
  address: TextAnswerInput,
  paragraph: TextAnswerInput,
  date: PastDateInput,
  boolean: BooleanInput,
  choice: ChoiceInput,
  multipleChoice: ChoiceInput,
  hospital: HospitalInput,
  hospitalList: HospitalListInput,
  recommendationList: RecommendationListInput,
};

function QuestionInput({ form, question, value, error, isFocused, setAnswer }) {
  const inputRef = useRef(null);
  useEffect(() => {
    if (isFocused) inputRef.current?.focus();
  }, [isFocused]);

  const AnswerInput = INPUTS_BY_KIND[question.kind];
  return (
    <AnswerInput
      ref={inputRef}
      context={{ form, question, setAnswer }}
      label={question.label}
      hint={question.hint}
      error={error}
      value={value}
      onChange={(answer) => setAnswer(question.path, answer)}
    />
  );
}

/**
 * The applicable questions about one object: the form, or an item of a list.
 *
 * @param {object} props
 * @param {string} [props.pathPrefix] Locates that object within the form.
 * @param {(question: object) => React.ReactNode} [props.renderGroup] Renders a
 *   question that has `itemQuestions`.
 */
export function QuestionList({
  form,
  questions,
  pathPrefix = "",
  focusedPath,
  getAnswer,
  setAnswer,
  getError,
  renderGroup,
}) {
  return questions
    .filter((question) => isQuestionApplicable(question, getAnswer))
    .map((question) =>
      question.itemQuestions.length > 0 ? (
        <Fragment key={question.path}>{renderGroup(question)}</Fragment>
      ) : (
        <QuestionInput
          key={question.path}
          form={form}
          question={question}
          value={getAnswer(question.path)}
          error={getError(pathPrefix + question.path)}
          isFocused={focusedPath === pathPrefix + question.path}
          setAnswer={setAnswer}
        />
      )
    );
}
