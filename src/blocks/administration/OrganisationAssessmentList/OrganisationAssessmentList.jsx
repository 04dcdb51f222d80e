import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useTranslation } from "react-i18next";

import {
  AppText,
  AssessmentStatusBadge,
  Card,
  DataTable,
  EmptyState,
  PagedList,
  Row,
} from "#components";
import { useAssessmentsQuery } from "#hooks";
import { useIsWideLayout } from "#styles";
import { formatDayAndTime, joinDetails } from "#utils";

const COLUMNS = [
  {
    key: "reference",
    renderCell: ({ reference }) => (
      <AppText variant="label">{reference}</AppText>
    ),
  },
  {
    key: "scheduledAt",
    flex: 1.5,
    renderCell: ({ scheduledAt }) => formatDayAndTime(scheduledAt),
  },
  { key: "postcode", renderCell: ({ postcode }) => postcode },
  {
    key: "serviceUser",
    flex: 1.5,
    renderCell: (item) => joinDetails(item.serviceUserInitials, item.localRef),
  },
  { key: "amhp", flex: 1.5, renderCell: ({ amhpName }) => amhpName },
  {
    key: "status",
    flex: 1.5,
    renderCell: (item) => <AssessmentStatusBadge assessment={item} />,
  },
];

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
    return (
      <DataTable
        label={t("title")}
        columns={COLUMNS.map((column) => ({
          ...column,
          title: t(`columns.${column.key}`),
        }))}
        query={query}
        toolbar={toolbar}
        empty={empty}
        onRowPress={openAssessment}
      />
    );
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
          <AppText variant="secondary">
            {joinDetails(formatDayAndTime(item.scheduledAt), item.postcode)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {item.amhpName}
          </AppText>
        </Card>
      )}
    />
  );
}
