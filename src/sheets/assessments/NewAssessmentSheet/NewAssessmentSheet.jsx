import { useState } from "react";
import { useTranslation } from "react-i18next";
import uuid from "react-native-uuid";

import { ValidatedFormSheet } from "#components";
import {
  useCreateAssessmentMutation,
  useCurrentUser,
  useValidatedForm,
} from "#hooks";
import {
  getNewAssessmentValues,
  newAssessmentSchema,
  splitInstant,
  toInstant,
} from "#utils";

import { PostcodeField } from "../../search/PostcodeField";
import {
  AmhpServiceField,
  DateAndTimeFields,
  ServiceUserFields,
} from "../AssessmentFields";

export function NewAssessmentSheet({ onCreated, onClose }) {
  const { t } = useTranslation("assessments");
  const user = useCurrentUser();
  const [assessmentId] = useState(() => uuid.v4());
  const createMutation = useCreateAssessmentMutation();
  const form = useValidatedForm({
    schema: newAssessmentSchema,
    defaultValues: {
      ...getNewAssessmentValues(user),
      ...splitInstant(),
      postcode: "",
    },
    onSubmit: async ({ date, time, ...fields }) => {
      await createMutation.mutateAsync({
        ...fields,
        assessmentId,
        scheduledAt: toInstant(date, time),
      });
      onClose();
      onCreated(assessmentId);
    },
  });

  return (
    <ValidatedFormSheet
      form={form}
      title={t("create.title")}
      description={t("create.description")}
      submitLabel={t("create.submit")}
      onClose={onClose}
    >
      <PostcodeField
        control={form.control}
        name="postcode"
        label={t("fields.postcode")}
      />
      <DateAndTimeFields control={form.control} />
      <AmhpServiceField control={form.control} />
      <ServiceUserFields form={form} />
    </ValidatedFormSheet>
  );
}
