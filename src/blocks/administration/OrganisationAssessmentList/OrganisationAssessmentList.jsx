import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useTranslation } from "react-i18next";

import {
  AppText,
  AssessmentStatusBadge,
  Card,
  EmptyState,
  PagedList,
  Row,
} from "#components";
import { useAssessmentsQuery } from "#hooks";
import { useIsWideLayout } from "#styles";
import { formatTimeAndPlace } from "#utils";

import { AssessmentTable } from "./AssessmentTable";

/** The assessments with `status`, or those of any status that match `search`. */
export function OrganisationAssessmentList({ status, search, toolbar }) {
  const { t } = useTranslation("administration", { keyPrefix: "assessments" });
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const query = useAssessmentsQuery(search ? { search } : { status });
  const listName = search ? "search" : status;
  const openAssessment = ({ id }) =>
    navigation.navigate("Assessment", { assessmentId: id });
  const empty = (
    <EmptyState
      icon={ClipboardList}
      title={t(`empty.${listName}`)}
      description={t("emptyDescription", { context: listName })}
    />
  );

  if (isWideLayout) {
    return <AssessmentTable query={query} toolbar={toolbar} empty={empty} />;
  }
  return (
    <PagedList
      query={query}
      header={toolbar}
      empty={empty}
      renderItem={(item) => (
        <Card gap="xs" onPress={() => openAssessment(item)}>
          <Row justify="space-between" canWrap>
            <AppText variant="subheading">{item.reference}</AppText>
            <AssessmentStatusBadge assessment={item} />
          </Row>
          <AppText variant="secondary">{formatTimeAndPlace(item)}</AppText>
          <AppText variant="secondary" color="textMuted">
            {item.amhpName}
          </AppText>
        </Card>
      )}
    />
  );
}
