import { useTranslation } from "react-i18next";

import { ApplicationFields } from "#blocks";
import {
  Banner,
  DiscardGuard,
  FormActions,
  QueryView,
  Screen,
  showToast,
} from "#components";
import {
  useApplicationQuery,
  useCurrentUser,
  useReplaceApplicationMutation,
  useValidatedForm,
} from "#hooks";
import { applicationSchema, formatPhone } from "#utils";

export function EditApplicationScreen({ navigation }) {
  const { t } = useTranslation("accounts");
  const query = useApplicationQuery();
  const screenProps = { width: "narrow", title: t("application.title") };

  function handleSent() {
    navigation.goBack();
    showToast(t("application.sent"));
  }

  return query.data ? (
    <ApplicationEditor
      application={query.data}
      onSent={handleSent}
      {...screenProps}
    />
  ) : (
    <Screen {...screenProps}>
      <QueryView query={query} />
    </Screen>
  );
}

function ApplicationEditor({ application, onSent, ...screenProps }) {
  const { t } = useTranslation("accounts");
  const { status, statusReason } = useCurrentUser();
  const replaceApplication = useReplaceApplicationMutation();
  const form = useValidatedForm({
    schema: applicationSchema,
    defaultValues: { ...application, phone: formatPhone(application.phone) },
    onSubmit: (values) => replaceApplication.mutateAsync(values).then(onSent),
  });

  return (
    <Screen
      footer={
        <FormActions form={form} label={t(`application.submit.${status}`)} />
      }
      {...screenProps}
    >
      {status === "rejected" && (
        <Banner
          tone="danger"
          title={t("waiting.reasonTitle")}
          message={statusReason}
        />
      )}
      <ApplicationFields form={form} />
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
