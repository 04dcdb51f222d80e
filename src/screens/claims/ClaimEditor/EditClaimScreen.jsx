import { useTranslation } from "react-i18next";

import { useClaim } from "#hooks";

import { ClaimEditorLoader } from "./ClaimEditorLoader";

export function EditClaimScreen({ route }) {
  const { t } = useTranslation("claims");
  const query = useClaim(route.params.claimId);
  return <ClaimEditorLoader title={t("editor.editTitle")} query={query} />;
}
