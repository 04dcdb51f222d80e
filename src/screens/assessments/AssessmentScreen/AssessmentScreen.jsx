import { AssessmentDetail } from "#blocks";
import { Screen } from "#components";

export function AssessmentScreen({ route }) {
  const { assessmentId } = route.params;

  return (
    <AssessmentDetail
      key={assessmentId}
      assessmentId={assessmentId}
      frame={Screen}
    />
  );
}
