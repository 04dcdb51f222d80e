import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import uuid from "react-native-uuid";

import { Banner, OptionListField, ValidatedFormSheet } from "#components";
import {
  useAssessmentQuery,
  useAssessmentsQuery,
  useCreateAssessmentMutation,
  useCurrentUser,
  useValidatedForm,
} from "#hooks";
import {
  assessmentChoiceSchema,
  formatDayAndTime,
  formatServiceUserLabel,
  formatTimeAndPlace,
  getNewAssessmentValues,
  getPageItems,
  hasVacancy,
  isAssessmentOpen,
  joinDetails,
  NEW_ASSESSMENT,
} from "#utils";

import { PostcodeField } from "../../search/PostcodeField";
import { AmhpServiceField, ServiceUserFields } from "../AssessmentFields";

/**
 * Picks an open assessment, or creates one from the `search` values, and then
 * awaits `onSubmit(assessmentId)`. An `assessmentId` fixes the choice.
 */
export function AssessmentChoiceSheet({
  search,
  assessmentId,
  onSubmit,
  ...sheetProps
}) {
  const user = useCurrentUser();
  const [newAssessmentId] = useState(() => uuid.v4());
  const createMutation = useCreateAssessmentMutation();
  // Once created, the assessment is reused if `onSubmit` has to be retried.
  const fixedAssessmentId = assessmentId ?? createMutation.data?.id;

  async function resolveAssessmentId({ assessmentId: chosenId, ...fields }) {
    if (fixedAssessmentId) return fixedAssessmentId;
    if (chosenId !== NEW_ASSESSMENT) return chosenId;
    const assessment = await createMutation.mutateAsync({
      ...fields,
      assessmentId: newAssessmentId,
      scheduledAt: search.scheduledAt ?? new Date().toISOString(),
      expertise: search.expertise,
    });
    return assessment.id;
  }

  const form = useValidatedForm({
    schema: assessmentChoiceSchema,
    defaultValues: {
      ...getNewAssessmentValues(user),
      assessmentId: assessmentId ?? NEW_ASSESSMENT,
      postcode: search.postcode ?? "",
    },
    onSubmit: async (values) => onSubmit(await resolveAssessmentId(values)),
  });

  return (
    <ValidatedFormSheet form={form} {...sheetProps}>
      {fixedAssessmentId ? (
        <FixedAssessment assessmentId={fixedAssessmentId} />
      ) : (
        <AssessmentChoiceFields form={form} search={search} />
      )}
    </ValidatedFormSheet>
  );
}

function FixedAssessment({ assessmentId }) {
  const { data: assessment } = useAssessmentQuery(assessmentId);
  if (!assessment) return null;

  return (
    <Banner
      tone="primary"
      icon={ClipboardList}
      title={formatServiceUserLabel(assessment)}
      message={formatTimeAndPlace(assessment)}
    />
  );
}

function AssessmentChoiceFields({ form, search }) {
  const { t } = useTranslation("assessments");
  const { control } = form;
  const isNew = useWatch({ control, name: "assessmentId" }) === NEW_ASSESSMENT;
  const existingOptions = getPageItems(useAssessmentsQuery().data)
    .filter(
      (assessment) => isAssessmentOpen(assessment) && hasVacancy(assessment)
    )
    .map((assessment) => ({
      value: assessment.id,
      label: formatServiceUserLabel(assessment),
      description: formatTimeAndPlace(assessment),
    }));
  const newOption = {
    value: NEW_ASSESSMENT,
    label: t("create.title"),
    description: joinDetails(
      search.scheduledAt
        ? formatDayAndTime(search.scheduledAt)
        : t("request.now"),
      search.postcode
    ),
  };

  return (
    <>
      {existingOptions.length > 0 ? (
        <OptionListField
          control={control}
          name="assessmentId"
          label={t("request.assessmentChoice")}
          options={[...existingOptions, newOption]}
        />
      ) : (
        <Banner
          tone="primary"
          icon={ClipboardList}
          title={newOption.label}
          message={newOption.description}
        />
      )}
      {isNew && (
        <>
          {!search.postcode && (
            <PostcodeField
              control={control}
              name="postcode"
              label={t("fields.postcode")}
            />
          )}
          <AmhpServiceField control={control} />
          <ServiceUserFields form={form} />
        </>
      )}
    </>
  );
}
