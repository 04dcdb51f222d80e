import { useNavigation } from "@react-navigation/native";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import { useTranslation } from "react-i18next";

import { Badge, ListRow } from "#components";
import { useFormsQuery } from "#hooks";
import { getPageItems } from "#utils";

/** Links to an assessment's forms, and says how many are signed. */
export function AssessmentFormsRow({ assessmentId }) {
  const { t } = useTranslation("forms");
  const navigation = useNavigation();
  const { data } = useFormsQuery(assessmentId);
  const forms = getPageItems(data).filter(
    (form) => form.status !== "void" && !form.supersededAt
  );
  const signedCount = forms.filter((form) => form.status === "signed").length;
  const toSignCount = forms.filter((form) => form.isAwaitingMySignature).length;
  const summary =
    forms.length === 0
      ? t("row.none")
      : t("row.signed", { signedCount, formCount: forms.length });

  return (
    <ListRow
      icon={FilePenLine}
      title={t("title")}
      value={data && toSignCount === 0 && summary}
      trailing={
        toSignCount > 0 && (
          <Badge
            tone="warning"
            label={t("row.toSign", { count: toSignCount })}
          />
        )
      }
      onPress={() => navigation.navigate("AssessmentForms", { assessmentId })}
    />
  );
}
