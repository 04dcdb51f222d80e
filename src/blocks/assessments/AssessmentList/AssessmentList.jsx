import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useTranslation } from "react-i18next";

import {
  AssessmentSummaryCard,
  Button,
  Column,
  EmptyState,
  PagedList,
  SectionHeader,
} from "#components";
import { useAssessmentsQuery, useNow } from "#hooks";
import { getPageItems, isAssessmentOpen } from "#utils";

function getSectionKey(assessment) {
  return isAssessmentOpen(assessment) ? "list.open" : "list.earlier";
}

/** The AMHP's own assessments, the most urgent first. */
export function AssessmentList({ selectedId, onSelect }) {
  const { t } = useTranslation("assessments");
  const navigation = useNavigation();
  const query = useAssessmentsQuery();
  const assessments = getPageItems(query.data);
  const now = useNow();

  function renderAssessment(assessment, index) {
    const sectionKey = getSectionKey(assessment);
    const startsSection =
      index === 0 || getSectionKey(assessments[index - 1]) !== sectionKey;
    return (
      <Column>
        {startsSection && <SectionHeader title={t(sectionKey)} />}
        <AssessmentSummaryCard
          assessment={assessment}
          now={now}
          isSelected={assessment.id === selectedId}
          onPress={() => onSelect(assessment.id)}
        />
      </Column>
    );
  }

  return (
    <PagedList
      query={query}
      items={assessments}
      renderItem={renderAssessment}
      empty={
        <EmptyState
          icon={ClipboardList}
          title={t("list.emptyTitle")}
          description={t("list.emptyDescription")}
        >
          <Button
            label={t("list.findDoctor")}
            onPress={() => navigation.navigate("Search")}
          />
        </EmptyState>
      }
    />
  );
}
