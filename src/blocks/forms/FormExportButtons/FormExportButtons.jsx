import FileDown from "lucide-react-native/icons/file-down";
import Files from "lucide-react-native/icons/files";
import { useTranslation } from "react-i18next";

import { Button, Column, ErrorBanner } from "#components";
import { useExportFormMutation } from "#hooks";

const HASH_PREFIX_LENGTH = 8;

export function FormExportButtons({ form }) {
  const { t } = useTranslation("forms");
  const mutation = useExportFormMutation();
  const hasRecommendations = form.recommendationOptions.some(({ formId }) =>
    form.fields.recommendationFormIds.includes(formId)
  );

  function getButtonProps(includeRecommendations) {
    // A file name is visible to other apps, so it does not identify the patient.
    const fileName = t(
      includeRecommendations ? "export.setFileName" : "export.fileName",
      {
        code: form.templateCode,
        hash: form.contentHash.slice(0, HASH_PREFIX_LENGTH),
      }
    );
    return {
      isLoading: mutation.isPending && mutation.variables.fileName === fileName,
      onPress: () =>
        mutation.mutate({ formId: form.id, fileName, includeRecommendations }),
    };
  }

  return (
    <Column gap="sm">
      <ErrorBanner error={mutation.error} />
      {hasRecommendations && (
        <Button
          icon={Files}
          label={t("export.set")}
          {...getButtonProps(true)}
        />
      )}
      <Button
        icon={FileDown}
        variant={hasRecommendations ? "secondary" : "primary"}
        label={t(hasRecommendations ? "export.applicationOnly" : "export.pdf")}
        {...getButtonProps(false)}
      />
    </Column>
  );
}
