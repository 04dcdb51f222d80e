import MailCheck from "lucide-react-native/icons/mail-check";
import MailWarning from "lucide-react-native/icons/mail-warning";
import { useTranslation } from "react-i18next";

import {
  Banner,
  OptionListField,
  showToast,
  TextField,
  ValidatedFormSheet,
} from "#components";
import { useValidatedForm, useVerifyUserMutation } from "#hooks";
import {
  formatLongDate,
  formatUserName,
  VERIFICATION_CHECKS_BY_ROLE,
  verificationSchema,
} from "#utils";

/** Verifies a new member, or confirms a change, with a record of the checks. */
export function VerifyMemberSheet({ member, onClose }) {
  const { t } = useTranslation("administration");
  const mutation = useVerifyUserMutation();
  const getNewValue = (field) => member.pendingChange?.[field] ?? member[field];
  const expiryDate = getNewValue("s12ExpiryDate");
  const wording = {
    context: member.pendingChange ? "change" : undefined,
    name: formatUserName({ ...member, name: getNewValue("name") }),
    gmcNumber: getNewValue("gmcNumber"),
    expiryDate: expiryDate && formatLongDate(expiryDate),
  };
  const form = useValidatedForm({
    schema: verificationSchema,
    // The version is fixed on opening, so a later edit is not verified unseen.
    defaultValues: { version: member.version, checks: [], note: "" },
    onSubmit: async (values) => {
      await mutation.mutateAsync({ userId: member.id, ...values });
      showToast(t("verify.done", wording));
      onClose();
    },
  });
  const checkOptions = VERIFICATION_CHECKS_BY_ROLE[member.role].map(
    (check) => ({
      value: check,
      label: t(`verify.checks.${check}.label`),
      description: t(`verify.checks.${check}.description`, wording),
    })
  );

  return (
    <ValidatedFormSheet
      form={form}
      title={t("verify.title", wording)}
      description={t("verify.description", wording)}
      hasUnsavedChanges={form.formState.dirtyFields.note}
      submitLabel={t("verify.confirm", wording)}
      onClose={onClose}
    >
      {member.isEmailConfirmed ? (
        <Banner
          tone="success"
          icon={MailCheck}
          message={t("member.confirmedEmail")}
        />
      ) : (
        <Banner
          tone="warning"
          icon={MailWarning}
          message={t("member.unconfirmedEmail")}
        />
      )}
      <OptionListField
        control={form.control}
        name="checks"
        label={t("verify.checksLabel")}
        options={checkOptions}
        isMultiple
      />
      <TextField
        control={form.control}
        name="note"
        label={t("verify.note")}
        isOptional
        multiline
      />
    </ValidatedFormSheet>
  );
}
