import Archive from "lucide-react-native/icons/archive";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Eraser from "lucide-react-native/icons/eraser";
import { useTranslation } from "react-i18next";

import {
  Column,
  IconText,
  PasswordField,
  showToast,
  ValidatedFormSheet,
} from "#components";
import {
  useCloseAccountMutation,
  useCurrentUser,
  useValidatedForm,
} from "#hooks";
import { accountClosureSchema } from "#utils";

export function CloseAccountSheet({ onClose }) {
  const { t } = useTranslation("administration", { keyPrefix: "closure" });
  const { role } = useCurrentUser();
  const mutation = useCloseAccountMutation();
  const form = useValidatedForm({
    schema: accountClosureSchema,
    defaultValues: { password: "" },
    onSubmit: async (values) => {
      await mutation.mutateAsync(values);
      showToast(t("done"));
    },
  });

  return (
    <ValidatedFormSheet
      form={form}
      title={t("title")}
      description={t("description")}
      submitLabel={t("confirm")}
      isDestructive
      hasUnsavedChanges={false}
      onClose={onClose}
    >
      <Column gap="sm">
        <IconText icon={Eraser} variant="secondary">
          {t("erased")}
        </IconText>
        {role !== "admin" && (
          <IconText icon={CalendarX} variant="secondary">
            {t("cancelled", { context: role })}
          </IconText>
        )}
        <IconText icon={Archive} variant="secondary">
          {t("retained")}
        </IconText>
      </Column>
      <PasswordField
        control={form.control}
        name="password"
        label={t("password")}
      />
    </ValidatedFormSheet>
  );
}
