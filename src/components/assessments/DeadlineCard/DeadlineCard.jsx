import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";

import {
  countCalendarDays,
  formatDate,
  formatTime,
  getDeadlineCountdown,
} from "#utils";

import { Card } from "../../cards";
import { ProgressBar } from "../../feedback";
import { IconCircle } from "../../icons";
import { Column, Row } from "../../layout";
import { AppText } from "../../texts";

/** Counts down the holding power of `assessment` from the time `now`. */
export function DeadlineCard({ assessment, now }) {
  const { t } = useTranslation("assessments");
  const { holdingPower, deadlineAt, holdingExtensionHours } = assessment;
  const { hasEnded, label, tone, progress } = getDeadlineCountdown(
    assessment,
    now
  );
  const isToday = countCalendarDays(now, deadlineAt) === 0;

  return (
    <Card gap="sm">
      <Row gap="md">
        <Column gap="none" isFlexible>
          <AppText variant="secondary" color="textMuted">
            {t(hasEnded ? "deadline.ended" : "deadline.ends", {
              context: isToday ? "today" : undefined,
              power: t(`holdingPowers.${holdingPower}.name`),
              date: formatDate(deadlineAt, now),
              time: formatTime(deadlineAt),
            })}
          </AppText>
          <AppText
            variant="title"
            color={tone === "danger" ? tone : "text"}
            isTabular
          >
            {label}
          </AppText>
        </Column>
        <IconCircle icon={Timer} tone={tone} />
      </Row>
      <ProgressBar
        progress={progress}
        color={tone}
        label={t("deadline.progress")}
      />
      {Boolean(holdingExtensionHours) && (
        <AppText variant="secondary" color="textMuted">
          {t("deadline.extended", { count: holdingExtensionHours })}
        </AppText>
      )}
    </Card>
  );
}
