import { useTranslation } from "react-i18next";

import {
  FormConflicts,
  FormExportButtons,
  FormMenuButton,
  FormRecord,
} from "#blocks";
import { Screen } from "#components";
import { formatServiceUserLabel } from "#utils";

export function FormRecordPage({ form, template, answers, onOpenForm }) {
  const { t } = useTranslation("forms");
  return (
    <Screen
      title={t("formTitle", { code: form.templateCode })}
      subtitle={formatServiceUserLabel(form)}
      actions={<FormMenuButton form={form} onOpenForm={onOpenForm} />}
      footer={form.status === "signed" && <FormExportButtons form={form} />}
    >
      <FormConflicts form={form} template={template} answers={answers} />
      <FormRecord form={form} onOpenForm={onOpenForm} />
    </Screen>
  );
}
