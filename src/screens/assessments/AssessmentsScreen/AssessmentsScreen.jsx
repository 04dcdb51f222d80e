import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AssessmentDetail, AssessmentList, TeamAssessmentList } from "#blocks";
import {
  Button,
  Column,
  ListDetailView,
  PaneFrame,
  Row,
  Screen,
  SegmentedControl,
} from "#components";
import {
  useAssessmentsQuery,
  useDisclosure,
  useFirstDefinedValue,
} from "#hooks";
import { NewAssessmentSheet } from "#sheets";
import { useIsWideLayout } from "#styles";
import { getPageItems } from "#utils";

export function AssessmentsScreen({ navigation, route }) {
  const { t } = useTranslation("assessments");
  const isWideLayout = useIsWideLayout();
  const [scope, setScope] = useState("mine");
  const newSheet = useDisclosure();
  const [firstAssessment] = getPageItems(useAssessmentsQuery().data);
  // A change in the list's order must not replace a detail that is being edited.
  const defaultId = useFirstDefinedValue(firstAssessment?.id);
  const selectedId = isWideLayout && (route.params?.assessmentId ?? defaultId);

  function openAssessment(assessmentId) {
    setScope("mine");
    if (isWideLayout) navigation.setParams({ assessmentId });
    else navigation.navigate("Assessment", { assessmentId });
  }

  const list = (
    <Column isFlexible>
      <Row>
        <Column isFlexible>
          <SegmentedControl
            isStretched
            label={t("list.scope")}
            options={["mine", "team"].map((value) => ({
              value,
              label: t(`list.${value}`),
            }))}
            value={scope}
            onChange={setScope}
          />
        </Column>
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label={t("list.new")}
          aria-label={t("create.title")}
          onPress={newSheet.open}
        />
      </Row>
      {scope === "mine" ? (
        <AssessmentList selectedId={selectedId} onSelect={openAssessment} />
      ) : (
        <TeamAssessmentList onTakenOver={openAssessment} />
      )}
    </Column>
  );

  return (
    <Screen title={t("title")} width="wide" isScrollable={false}>
      <ListDetailView
        isSplit={isWideLayout}
        list={list}
        emptyIcon={ClipboardList}
        emptyTitle={t("list.noSelection")}
      >
        {selectedId && (
          <AssessmentDetail
            key={selectedId}
            assessmentId={selectedId}
            frame={PaneFrame}
          />
        )}
      </ListDetailView>
      {newSheet.isOpen && (
        <NewAssessmentSheet
          onCreated={openAssessment}
          onClose={newSheet.close}
        />
      )}
    </Screen>
  );
}
