import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  ConfirmSheet,
  EmptyState,
  PagedList,
  Row,
} from "#components";
import { useTakeOverAssessmentMutation, useTeamAssessmentsQuery } from "#hooks";
import { formatTimeAndPlace, isAssessmentOpen } from "#utils";

/** The colleagues' assessments that the AMHP can take over. */
export function TeamAssessmentList({ onTakenOver }) {
  const { t } = useTranslation("assessments");
  const query = useTeamAssessmentsQuery();
  const takeOverMutation = useTakeOverAssessmentMutation();
  const [selected, setSelected] = useState(null);

  async function takeOverSelected() {
    await takeOverMutation.mutateAsync({ assessmentId: selected.id });
    onTakenOver(selected.id);
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={(assessment) => (
          <TeamAssessmentCard
            assessment={assessment}
            onTakeOver={() => setSelected(assessment)}
          />
        )}
        empty={
          <EmptyState
            icon={Users}
            title={t("team.emptyTitle")}
            description={t("team.emptyDescription")}
          />
        }
      />
      {selected && (
        <ConfirmSheet
          title={t("team.confirmTitle", { reference: selected.reference })}
          description={t("team.confirmDescription", {
            name: selected.amhpName,
          })}
          confirmLabel={t("team.takeOver")}
          onConfirm={takeOverSelected}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}

function TeamAssessmentCard({ assessment, onTakeOver }) {
  const { t } = useTranslation("assessments");
  const { reference, amhpName } = assessment;
  const isOpen = isAssessmentOpen(assessment);

  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <Row canWrap>
            <AppText variant="subheading">{reference}</AppText>
            <Badge
              tone={isOpen ? "primary" : "accent"}
              label={t(isOpen ? "list.open" : "status.completed")}
            />
          </Row>
          <AppText variant="secondary" color="textMuted">
            {formatTimeAndPlace(assessment)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {amhpName}
          </AppText>
        </Column>
        <Button
          isCompact
          variant="tonal"
          label={t("team.takeOver")}
          aria-label={t("team.takeOverReference", { reference })}
          onPress={onTakeOver}
        />
      </Row>
    </Card>
  );
}
