import { useTranslation } from "react-i18next";

import { Button, ErrorBanner, Sheet, showToast, TextField } from "#components";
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
    <Sheet
      title={t(`${action}.title`, wording)}
      description={t(`${action}.description`, wording)}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <Button
            variant="danger"
            label={t(`${action}.confirm`, wording)}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <TextField
        control={form.control}
        name="reason"
        label={t("member.reason")}
        hint={t(`${action}.hint`)}
        multiline
      />
    </Sheet>
  );
}
