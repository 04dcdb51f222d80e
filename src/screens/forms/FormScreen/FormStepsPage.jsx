import { useTranslation } from "react-i18next";

import {
  FormChecks,
  FormConflicts,
  FormMenuButton,
  FormQuestions,
  FormSaveStatus,
  FormSignActions,
  FormSigners,
  RelatedForms,
} from "#blocks";
import { ProgressBar, Screen } from "#components";

import { StepButtons } from "./StepButtons";
import { StepLinks } from "./StepLinks";
import { useFormSteps } from "./useFormSteps";

/** The template's steps, then "Check and sign". */
export function FormStepsPage({ form, template, answers, onOpenForm }) {
  const { t } = useTranslation("forms");
  const steps = useFormSteps({
    form,
    template,
    onStepChange: answers.saveEdits,
  });
  const { stepIndex, focusedPath, canEdit, openStep, openField } = steps;
  const step = template.steps[stepIndex];
  const stepCount = template.steps.length + 1;
  const subtitle = t("steps.position", {
    number: stepIndex + 1,
    stepCount,
    title: step?.title ?? t("steps.check"),
  });

  function applyFix(path, value) {
    answers.setAnswer(path, value);
    answers.saveEdits();
  }

  return (
    <Screen
      // Each step starts scrolled to the top.
      key={stepIndex}
      title={t("formTitle", { code: form.templateCode })}
      subtitle={subtitle}
      actions={<FormMenuButton form={form} onOpenForm={onOpenForm} />}
      footer={
        <>
          {canEdit && <FormSaveStatus answers={answers} />}
          {step ? (
            <StepButtons steps={steps} />
          ) : (
            <FormSignActions form={form} />
          )}
        </>
      }
    >
      <ProgressBar label={subtitle} progress={(stepIndex + 1) / stepCount} />
      <FormConflicts form={form} template={template} answers={answers} />
      {step ? (
        <FormQuestions
          form={form}
          questions={step.questions}
          answers={answers}
          focusedPath={focusedPath}
        />
      ) : (
        <>
          {form.signers.length > 1 && <FormSigners form={form} />}
          <FormChecks
            form={form}
            onApplyFix={applyFix}
            onOpenField={openField}
          />
          <RelatedForms form={form} onOpenForm={onOpenForm} />
          {canEdit && (
            <StepLinks steps={template.steps} onOpenStep={openStep} />
          )}
        </>
      )}
    </Screen>
  );
}
