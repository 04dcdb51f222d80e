import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";

import { Button, DeadlineCard, IconButton, QueryView } from "#components";
import {
  useAssessmentQuery,
  useCurrentUser,
  useDisclosure,
  useNow,
} from "#hooks";
import { AssessmentMenuSheet, CompletionSheet } from "#sheets";
import {
  formatServiceUserLabel,
  formatTimeAndPlace,
  hasRunningDeadline,
  isAssessmentOpen,
} from "#utils";

import { AssessmentDoctors } from "../AssessmentDoctors";
import { AssessmentLinks } from "../AssessmentLinks";
import { DetailsSection } from "./DetailsSection";
import { MissingDetailsCard } from "./MissingDetailsCard";
import { OutcomeCard } from "./OutcomeCard";

/** One assessment inside `frame`, which is Screen or PaneFrame. */
export function AssessmentDetail({ assessmentId, frame: Frame }) {
  const { t } = useTranslation("assessments");
  const user = useCurrentUser();
  const now = useNow();
  const menuSheet = useDisclosure();
  const completionSheet = useDisclosure();
  const query = useAssessmentQuery(assessmentId);
  const assessment = query.data;

  if (!assessment) {
    return (
      <Frame title={t("detail.title")}>
        <QueryView query={query} />
      </Frame>
    );
  }

  const isOwner = assessment.amhpId === user.id;
  const isOpen = isAssessmentOpen(assessment);
  const hasMenu = isOwner && assessment.status !== "cancelled";

  return (
    <Frame
      title={formatServiceUserLabel(assessment)}
      subtitle={formatTimeAndPlace(assessment)}
      actions={
        hasMenu && (
          <IconButton
            icon={Ellipsis}
            label={t("detail.moreActions")}
            onPress={menuSheet.open}
          />
        )
      }
      footer={
        isOwner &&
        isOpen && (
          <Button label={t("complete.title")} onPress={completionSheet.open} />
        )
      }
      onRefresh={query.refetch}
    >
      {hasRunningDeadline(assessment) && (
        <DeadlineCard assessment={assessment} now={now} />
      )}
      {!isOpen && (
        <OutcomeCard
          assessment={assessment}
          onEdit={hasMenu && completionSheet.open}
        />
      )}
      <AssessmentDoctors assessment={assessment} now={now} isOwner={isOwner} />
      {isOwner && isOpen && <MissingDetailsCard assessment={assessment} />}
      <AssessmentLinks assessmentId={assessmentId} />
      <DetailsSection assessment={assessment} />
      {menuSheet.isOpen && (
        <AssessmentMenuSheet
          assessment={assessment}
          onClose={menuSheet.close}
        />
      )}
      {completionSheet.isOpen && (
        <CompletionSheet
          assessment={assessment}
          onClose={completionSheet.close}
        />
      )}
    </Frame>
  );
}
