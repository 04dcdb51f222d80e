/** Reads and writes a form's answers by the dotted paths of its questions. */
import { set } from "react-hook-form";

import { i18n } from "#locales";

import { formatLongDate } from "../time";

export function isSameAnswer(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** @param {(path: string) => unknown} getAnswer */
export function isQuestionApplicable(question, getAnswer) {
  return question.conditions.every(({ path, values }) =>
    [getAnswer(path)].flat().some((answer) => values.includes(answer))
  );
}

/**
 * Returns the `fields` of a PATCH request.
 *
 * @param {Record<string, {value: unknown}>} edits Keyed by path.
 * @param {object} savedFields
 */
export function buildFieldsPatch(edits, savedFields) {
  const patch = {};
  for (const [path, { value }] of Object.entries(edits))
    set(patch, path, value);
  // The server matches practitioners by id. flatMap skips the unedited indexes.
  patch.practitioners &&= patch.practitioners.flatMap((changes, index) => ({
    ...changes,
    userId: savedFields.practitioners[index].userId,
  }));
  return patch;
}

function isPathOfQuestion(path, question) {
  return path === question.path || path.startsWith(`${question.path}.`);
}

export function findStepIndex(template, path) {
  return template.steps.findIndex((step) =>
    step.questions.some((question) => isPathOfQuestion(path, question))
  );
}

export function findQuestion(template, path) {
  const question = template.steps
    .flatMap((step) => step.questions)
    .find((candidate) => isPathOfQuestion(path, candidate));
  const itemPath = path.split(".").at(-1);
  return (
    question.itemQuestions.find((item) => item.path === itemPath) ?? question
  );
}

/** Returns the step to open: the first for a new form, else the first unfinished. */
export function getInitialStepIndex(form, template) {
  if (form.version === 1) return 0;
  const unanswered = form.checks.find(
    ({ code, field }) => code === "required_field" && field
  );
  return unanswered
    ? findStepIndex(template, unanswered.field)
    : template.steps.length;
}

export function formatAnswer(question, answer) {
  const values = [answer].flat().filter((value) => (value ?? "") !== "");
  if (values.length === 0) return i18n.t("forms:answers.empty");
  if (["paperList", "recommendationList"].includes(question.kind)) {
    return i18n.t("forms:answers.recommendations", { count: values.length });
  }
  if (question.kind === "date") return formatLongDate(answer);
  if (question.kind === "boolean") {
    return i18n.t(answer ? "forms:answers.yes" : "forms:answers.no");
  }
  const getLabel = (value) =>
    question.options.find((option) => option.value === value)?.label ?? value;
  return values.map(getLabel).join(", ");
}
