import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useTranslation } from "react-i18next";

import { AppText, EmptyState, ListCard, ListRow, QueryView } from "#components";
import { useAssessmentsQuery, useCurrentUser } from "#hooks";
import {
  formatServiceUserLabel,
  formatTimeAndPlace,
  getPageItems,
} from "#utils";

const MAX_CHOICE_COUNT = 12;

/** The user's open and most recent assessments. */
export function AssessmentChoices({ onSelect }) {
  const { t } = useTranslation("forms");
  const { role } = useCurrentUser();
  const query = useAssessmentsQuery();
  const assessments = getPageItems(query.data).filter(
    ({ status }) => status !== "cancelled"
  );

  if (assessments.length === 0) {
    return (
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={ClipboardList}
            title={t("create.noAssessments")}
            description={t(`create.noAssessmentsHint.${role}`)}
          />
        )}
      </QueryView>
    );
  }
  return (
    <>
      <ListCard>
        {assessments.slice(0, MAX_CHOICE_COUNT).map((assessment) => (
          <ListRow
            key={assessment.id}
            title={formatServiceUserLabel(assessment)}
            subtitle={formatTimeAndPlace(assessment)}
            onPress={() => onSelect(assessment)}
          />
        ))}
      </ListCard>
      {assessments.length > MAX_CHOICE_COUNT && (
        <AppText variant="secondary" color="textMuted">
          {t("create.olderAssessments")}
        </AppText>
      )}
    </>
  );
}
