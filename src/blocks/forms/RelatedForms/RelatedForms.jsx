import FileText from "lucide-react-native/icons/file-text";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "#components";

/** Links to the forms that `form` cites, corrects or is corrected by. */
export function RelatedForms({ form, onOpenForm }) {
  const { t } = useTranslation("forms");
  const citedLinks = form.recommendationOptions
    .filter(({ formId }) => form.fields.recommendationFormIds.includes(formId))
    .map(({ formId, templateCode, doctorNames }) => ({
      formId,
      title: t("formTitle", { code: templateCode }),
      subtitle: doctorNames.join(", "),
    }));
  const links = [
    { formId: form.correctedCopyId, title: t("related.correctedCopy") },
    { formId: form.correctsFormId, title: t("related.original") },
    ...citedLinks,
  ].filter(({ formId }) => formId);

  if (links.length === 0) return null;
  return (
    <ListCard>
      {links.map(({ formId, ...text }) => (
        <ListRow
          key={formId}
          icon={FileText}
          onPress={() => onOpenForm(formId)}
          {...text}
        />
      ))}
    </ListCard>
  );
}
