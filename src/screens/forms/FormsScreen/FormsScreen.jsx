import { useTranslation } from "react-i18next";

import { FormBrowser, NewFormButton } from "#blocks";
import { Screen } from "#components";
import { useAssessmentQuery } from "#hooks";
import { useIsWideLayout } from "#styles";
import { formatServiceUserLabel } from "#utils";

/** All of the user's forms or, with an `assessmentId` parameter, one assessment's. */
export function FormsScreen({ route }) {
  const { t } = useTranslation("forms");
  const isWideLayout = useIsWideLayout();
  const assessmentId = route.params?.assessmentId;
  const { data: assessment } = useAssessmentQuery(assessmentId);
  const newFormButton = (
    <NewFormButton assessmentId={assessmentId} isCompact={isWideLayout} />
  );
  return (
    <Screen
      title={t("title")}
      subtitle={assessment && formatServiceUserLabel(assessment)}
      width="wide"
      isScrollable={false}
      actions={isWideLayout && newFormButton}
      footer={!isWideLayout && newFormButton}
    >
      <FormBrowser assessmentId={assessmentId} />
    </Screen>
  );
}
