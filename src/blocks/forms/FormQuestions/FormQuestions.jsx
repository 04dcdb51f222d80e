import { get } from "react-hook-form";

import { Card } from "#components";
import { useCurrentUser } from "#hooks";
import { getFieldErrorMessage } from "#utils";

import { PaperListInput } from "./PaperListInput";
import { QuestionList } from "./QuestionList";

/**
 * Renders the questions of one step of any template.
 *
 * @param {object} props
 * @param {object} props.answers The result of useFormAnswers.
 * @param {string} [props.focusedPath] A field that a check linked to. With it,
 *   the failed checks appear beside their fields.
 */
export function FormQuestions({ form, questions, answers, focusedPath }) {
  const user = useCurrentUser();

  function getError(path) {
    const refusal = answers.saveError?.fieldErrors?.find(({ field }) =>
      `${field}.`.startsWith(`fields.${path}.`)
    );
    if (refusal) return getFieldErrorMessage(refusal);
    if (!focusedPath || answers.unsavedPaths.includes(path)) return undefined;
    return form.checks.find(
      ({ status, field }) => status === "failed" && field === path
    )?.detail;
  }

  const listProps = { form, focusedPath, getError };

  function renderOwnPractitioner(question) {
    const index = form.signers.findIndex(({ userId }) => userId === user.id);
    const pathPrefix = `${question.path}.${index}.`;
    return (
      <QuestionList
        {...listProps}
        questions={question.itemQuestions}
        pathPrefix={pathPrefix}
        getAnswer={(path) => answers.getAnswer(pathPrefix + path)}
        setAnswer={(path, value) => answers.setAnswer(pathPrefix + path, value)}
      />
    );
  }

  function renderPaperList(question) {
    return (
      <PaperListInput
        question={question}
        value={answers.getAnswer(question.path)}
        onChange={(items) => answers.setAnswer(question.path, items)}
        renderItem={(item, index, onItemChange) => (
          <QuestionList
            {...listProps}
            questions={question.itemQuestions}
            pathPrefix={`${question.path}.${index}.`}
            getAnswer={(path) => get(item, path)}
            setAnswer={(path, value) =>
              onItemChange({ ...item, [path]: value })
            }
          />
        )}
      />
    );
  }

  return (
    <Card gap="xl">
      <QuestionList
        {...listProps}
        questions={questions}
        getAnswer={answers.getAnswer}
        setAnswer={answers.setAnswer}
        renderGroup={(question) =>
          question.kind === "practitionerList"
            ? renderOwnPractitioner(question)
            : renderPaperList(question)
        }
      />
    </Card>
  );
}
