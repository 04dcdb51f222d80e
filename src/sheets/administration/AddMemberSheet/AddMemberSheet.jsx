import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  AppText,
  EmailField,
  SegmentedControl,
  showToast,
  ValidatedFormSheet,
} from "#components";
import {
  useAddMemberMutation,
  useCreateInvitationMutation,
  useValidatedForm,
} from "#hooks";
import { newMemberSchema } from "#utils";

/**
 * Adds a verified user to the "active" group, or an admin to the "invited" one.
 *
 * @param {object} props
 * @param {(group: "active" | "invited") => void} props.onAdded
 */
export function AddMemberSheet({ initialGroup, onAdded, onClose }) {
  const { t } = useTranslation("administration", { keyPrefix: "addMember" });
  const [group, setGroup] = useState(initialGroup);
  const mutationByGroup = {
    active: useAddMemberMutation(),
    invited: useCreateInvitationMutation(),
  };
  const form = useValidatedForm({
    schema: newMemberSchema,
    defaultValues: { email: "" },
    onSubmit: async (values) => {
      await mutationByGroup[group].mutateAsync(values);
      showToast(t(`${group}.done`));
      onAdded(group);
      onClose();
    },
  });

  function handleGroupChange(nextGroup) {
    setGroup(nextGroup);
    form.clearErrors();
  }

  return (
    <ValidatedFormSheet
      form={form}
      title={t("title")}

      submitLabel={t(`${group}.confirm`)}
      onClose={onClose}
    >
      <SegmentedControl
        label={t("role")}
        options={Object.keys(mutationByGroup).map((value) => ({
          value,
          label: t(`${value}.label`),
        }))}
        value={group}
        onChange={handleGroupChange}
        isStretched
      />
      <AppText variant="secondary" color="textMuted">
        {t(`${group}.description`)}
      </AppText>
      <EmailField
        control={form.control}
        label={t("email")}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </ValidatedFormSheet>
  );
}
