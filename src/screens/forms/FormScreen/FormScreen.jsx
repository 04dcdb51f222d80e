import { useTranslation } from "react-i18next";

import { QueryView, Screen } from "#components";
import { useFormAnswers, useFormQuery, useFormTemplatesQuery } from "#hooks";

import { FormRecordPage } from "./FormRecordPage";
import { FormStepsPage } from "./FormStepsPage";

function LoadedForm({ form, ...pageProps }) {
  const answers = useFormAnswers(form);
  // The server sends checks only to a signer who has yet to sign.
  const Page = form.checks.length > 0 ? FormStepsPage : FormRecordPage;
  return <Page form={form} answers={answers} {...pageProps} />;
}

export function FormScreen({ route, navigation }) {
  const { t } = useTranslation("forms");
  const formQuery = useFormQuery(route.params.formId);
  const templatesQuery = useFormTemplatesQuery();
  const unavailableQuery = [formQuery, templatesQuery].find(
    ({ data, error }) => !data || error?.code === "not_found"
  );

  if (unavailableQuery) {
    return (
      <Screen title={t("form")}>
        <QueryView query={unavailableQuery} />
      </Screen>
    );
  }
  const form = formQuery.data;
  return (
    <LoadedForm
      key={form.id}
      form={form}
      template={templatesQuery.data.find(
        ({ code }) => code === form.templateCode
      )}
      onOpenForm={(formId) => navigation.push("Form", { formId })}
    />
  );
}
