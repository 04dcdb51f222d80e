import { useState } from "react";

import { findStepIndex, getInitialStepIndex } from "#utils";

/** Tracks the open step. The index after the template's last is "Check and sign". */
export function useFormSteps({ form, template, onStepChange }) {
  const [{ stepIndex, focusedPath }, setPosition] = useState(() => ({
    stepIndex: getInitialStepIndex(form, template),
  }));
  const canEdit = form.allowedActions.includes("edit");

  function openStep(index, path) {
    onStepChange();
    setPosition({ stepIndex: index, focusedPath: path });
  }

  return {
    stepIndex: canEdit ? stepIndex : template.steps.length,
    focusedPath,
    canEdit,
    openStep,
    openField: (path) => openStep(findStepIndex(template, path), path),
  };
}
