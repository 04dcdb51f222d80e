import { useTranslation } from "react-i18next";

import { showToast, TextField, ValidatedFormSheet } from "#components";
import {
  useRejectUserMutation,
  useSuspendUserMutation,
  useValidatedForm,
} from "#hooks";
import { formatUserName, memberReasonSchema } from "#utils";

/**
 * @param {object} props
 * @param {"reject" | "suspend"} props.action
 */
export function MemberReasonSheet({ action, member, onClose }) {
  const { t } = useTranslation("administration");
  const mutationByAction = {
    reject: useRejectUserMutation(),
    suspend: useSuspendUserMutation(),
  };
  const isRejection = action === "reject";
  const wording = {
    context: isRejection && member.pendingChange ? "change" : member.role,
    name: formatUserName(member),
  };
  const form = useValidatedForm({
    schema: memberReasonSchema,
    defaultValues: {
      reason: "",
      ...(isRejection && { version: member.version }),
    },
    onSubmit: async (values) => {
      await mutationByAction[action].mutateAsync({
        userId: member.id,
        ...values,
      });
      showToast(t(`${action}.done`, wording));
      onClose();
    },
  });

  return (
    <ValidatedFormSheet
      form={form}
      title={t(`${action}.title`, wording)}
      description={t(`${action}.description`, wording)}

      submitLabel={t(`${action}.confirm`, wording)}
      isDestructive
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t("member.reason")}
        hint={t(`${action}.hint`)}
        multiline
      />
    </ValidatedFormSheet>
  );
}
