import { useTranslation } from "react-i18next";

import { useClaimForAssessment } from "#hooks";

import { ClaimEditorLoader } from "./ClaimEditorLoader";

/** Starts the claim for an assessment, or opens the one that exists. */
export function NewClaimScreen({ route }) {
  const { t } = useTranslation("claims");
  const query = useClaimForAssessment(route.params.assessmentId);
  return <ClaimEditorLoader title={t("editor.newTitle")} query={query} />;
}
