import { useState } from "react";

import { findStepIndex, getInitialStepIndex } from "#utils";

/**
 * Tracks the open step. The index after the template's last is "Check and sign",
 * and `isRevisiting` is true for a step that was opened from there.
 */
export function useFormSteps({ form, template, onStepChange }) {
  const [position, setPosition] = useState(() => ({
    stepIndex: getInitialStepIndex(form, template),
  }));
  const canEdit = form.allowedActions.includes("edit");
  const checkStepIndex = template.steps.length;

  function openStep(stepIndex, focusedPath) {
    onStepChange();
    const isRevisiting = position.stepIndex === checkStepIndex;
    setPosition({ stepIndex, focusedPath, isRevisiting });
  }

  return {
    ...position,
    stepIndex: canEdit ? position.stepIndex : checkStepIndex,
    canEdit,
    openStep,
    openChecks: () => openStep(checkStepIndex),
    openField: (path) => openStep(findStepIndex(template, path), path),
  };
}
