import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ErrorBanner, Sheet } from "#components";
import { useCreateFormMutation } from "#hooks";
import { formatServiceUserLabel } from "#utils";

import { AssessmentChoices } from "./AssessmentChoices";
import { TemplateChoices } from "./TemplateChoices";

/** Starts a form. Without `assessmentId`, it first asks for the assessment. */
export function NewFormSheet({ assessmentId, onCreated, onClose }) {
  const { t } = useTranslation("forms");
  const [chosenAssessment, setChosenAssessment] = useState(null);
  const mutation = useCreateFormMutation();
  const targetId = assessmentId ?? chosenAssessment?.id;

  function createForm(templateCode) {
    mutation.mutate(
      { assessmentId: targetId, templateCode },
      {
        onSuccess(form) {
          onClose();
          onCreated(form);
        },
      }
    );
  }

  function clearAssessment() {
    mutation.reset();
    setChosenAssessment(null);
  }

  return (
    <Sheet
      title={t(targetId ? "create.chooseTemplate" : "create.chooseAssessment")}
      description={chosenAssessment && formatServiceUserLabel(chosenAssessment)}
      footer={mutation.error && <ErrorBanner error={mutation.error} />}
      onClose={onClose}
    >
      {targetId ? (
        <TemplateChoices
          pendingCode={mutation.isPending && mutation.variables.templateCode}
          onSelect={createForm}
        />
      ) : (
        <AssessmentChoices onSelect={setChosenAssessment} />
      )}
      {chosenAssessment && (
        <Button
          variant="text"
          label={t("create.changeAssessment")}
          onPress={clearAssessment}
        />
      )}
    </Sheet>
  );
}
