import ChevronRight from "lucide-react-native/icons/chevron-right";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";

import {
  formatServiceUserLabel,
  formatTimeAndPlace,
  getDeadlineCountdown,
  hasRunningDeadline,
} from "#utils";

import { Card } from "../../cards";
import { Icon } from "../../icons";
import { Badge } from "../../labels";
import { Column, Row } from "../../layout";
import { AppText } from "../../texts";
import { AssessmentStatusBadge } from "../AssessmentStatusBadge";

export function AssessmentSummaryCard({
  assessment,
  now,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation("assessments");
  const { outcome, openRequestCount } = assessment;
  const countdown =
    hasRunningDeadline(assessment) && getDeadlineCountdown(assessment, now);

  return (
    <Card outline={isSelected && "primary"} onPress={onPress}>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="subheading">
            {formatServiceUserLabel(assessment)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatTimeAndPlace(assessment)}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
      <Row canWrap>
        {countdown && (
          <Badge icon={Timer} tone={countdown.tone} label={countdown.label} />
        )}
        <AssessmentStatusBadge assessment={assessment} />
        {openRequestCount > 0 && (
          <Badge label={t("list.openRequests", { count: openRequestCount })} />
        )}
        {outcome && (
          <Badge
            tone={outcome === "awaitingBed" ? "warning" : "neutral"}
            label={t(`outcomes.${outcome}`)}
          />
        )}
      </Row>
    </Card>
  );
}
