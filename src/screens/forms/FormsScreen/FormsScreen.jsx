import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { FormBrowser } from "#blocks";
import { Button, Screen } from "#components";
import { useAssessmentQuery, useDisclosure } from "#hooks";
import { NewFormSheet } from "#sheets";
import { useIsWideLayout } from "#styles";
import { formatServiceUserLabel } from "#utils";

/** All of the user's forms or, with an `assessmentId` parameter, one assessment's. */
export function FormsScreen({ route, navigation }) {
  const { t } = useTranslation("forms");
  const isWideLayout = useIsWideLayout();
  const assessmentId = route.params?.assessmentId;
  const { data: assessment } = useAssessmentQuery(assessmentId);
  const newFormSheet = useDisclosure();
  const newFormButton = (
    <Button
      icon={Plus}
      label={t("create.action")}
      isCompact={isWideLayout}
      onPress={newFormSheet.open}
    />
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
      {newFormSheet.isOpen && (
        <NewFormSheet
          assessmentId={assessmentId}
          onCreated={({ id }) => navigation.navigate("Form", { formId: id })}
          onClose={newFormSheet.close}
        />
      )}
    </Screen>
  );
}
