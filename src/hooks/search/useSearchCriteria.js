import { useEffect } from "react";

import { useSearchStore } from "#stores";
import {
  DEFAULT_RADIUS_MILES,
  EMPTY_SEARCH_FILTERS,
  parsePostcode,
} from "#utils";

import { useAssessmentQuery } from "../assessments";
import { useNow } from "../common";

const NEW_ASSESSMENT_SCOPE = "new";

/**
 * The criteria of the current search. An assessment fixes the postcode and the
 * time, and supplies the default expertise. `criteria.postcode` is null until
 * there is a well-formed one, and a null `criteria.scheduledAt` means now.
 */
export function useSearchCriteria(assessmentId) {
  const scope = assessmentId ?? NEW_ASSESSMENT_SCOPE;
  const { inputByScope, updateInput, moveInput } = useSearchStore();
  const assessmentQuery = useAssessmentQuery(assessmentId);
  const now = useNow();

  const assessment = assessmentQuery.data;
  const { postcodeText = "", ...input } = inputByScope[scope] ?? {};
  const criteria = {
    ...EMPTY_SEARCH_FILTERS,
    postcode: assessment?.postcode ?? parsePostcode(postcodeText),
    scheduledAt: null,
    radiusMiles: DEFAULT_RADIUS_MILES,
    expertise: assessment?.expertise ?? [],
    assessmentId,
    ...input,
  };
  if (assessment) {
    const isDue = Date.parse(assessment.scheduledAt) <= now;
    criteria.scheduledAt = isDue ? null : assessment.scheduledAt;
  }

  return {
    criteria,
    postcodeText,
    assessmentQuery,
    updateCriteria: (changes) => updateInput(scope, changes),
    moveToAssessment: (targetId) => moveInput(scope, targetId),
  };
}

/** Clears every search input on unmount, so that the next user sees none. */
export function useSearchInputCleanup() {
  const clearInputs = useSearchStore((state) => state.clearInputs);
  useEffect(() => clearInputs, [clearInputs]);
}
