import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { ErrorBanner, IconText } from "#components";

const TEXT_PROPS = {
  saved: { icon: CloudCheck, color: "textMuted" },
  saving: { icon: CloudUpload, color: "textMuted" },
  retrying: { icon: CloudOff, color: "warning", role: "alert" },
  conflict: { icon: TriangleAlert, color: "warning", role: "alert" },
};

function getSaveStatus({ saveError, conflictPaths, unsavedPaths }) {
  if (saveError) return "retrying";
  if (conflictPaths.length > 0) return "conflict";
  return unsavedPaths.length > 0 ? "saving" : "saved";
}

/** `answers` is the result of useFormAnswers. */
export function FormSaveStatus({ answers }) {
  const { t } = useTranslation("forms");
  if (answers.saveError && !answers.saveError.isTransient) {
    return <ErrorBanner error={answers.saveError} />;
  }
  const status = getSaveStatus(answers);
  return (
    <IconText variant="caption" {...TEXT_PROPS[status]}>
      {t(`save.${status}`)}
    </IconText>
  );
}
