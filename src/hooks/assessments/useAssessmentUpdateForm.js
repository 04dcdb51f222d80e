import { useValidatedForm } from "../common";
import { useUpdateAssessmentMutation } from "./assessmentMutations";

/** A form that saves `buildChanges(values)` to `assessment`, then calls `onSaved`. */
export function useAssessmentUpdateForm({
  assessment,
  buildChanges = (values) => values,
  onSaved,
  ...formOptions
}) {
  const updateMutation = useUpdateAssessmentMutation();
  return useValidatedForm({
    ...formOptions,
    onSubmit: async (values) => {
      await updateMutation.mutateAsync({
        ...buildChanges(values),
        assessmentId: assessment.id,
        version: assessment.version,
      });
      onSaved();
    },
  });
}
