import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleX from "lucide-react-native/icons/circle-x";
import Pencil from "lucide-react-native/icons/pencil";
import PhoneCall from "lucide-react-native/icons/phone-call";
import Timer from "lucide-react-native/icons/timer";
import TimerReset from "lucide-react-native/icons/timer-reset";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Column, Sheet } from "#components";
import { hasVacancy, isAssessmentOpen } from "#utils";

import { AssessmentSheetRow } from "../AssessmentSheetRow";
import { CancelAssessmentSheet } from "../CancelAssessmentSheet";
import { CompletionSheet } from "../CompletionSheet";
import { EditAssessmentSheet } from "../EditAssessmentSheet";
import { HoldingExtensionSheet } from "../HoldingExtensionSheet";
import { HoldingPowerSheet } from "../HoldingPowerSheet";
import { PhoneBookingSearchSheet } from "../PhoneBookingSearchSheet";
import { RescheduleSheet } from "../RescheduleSheet";

function getMenuItems(assessment) {
  const isOpen = isAssessmentOpen(assessment);
  const canExtend =
    isOpen && Date.parse(assessment.extendableUntil) > Date.now();
  return [
    isOpen && {
      titleKey: "edit.title",
      icon: Pencil,
      sheet: EditAssessmentSheet,
    },
    isOpen && {
      titleKey: "reschedule.title",
      icon: CalendarClock,
      sheet: RescheduleSheet,
    },
    isOpen && {
      titleKey: "holding.title",
      icon: Timer,
      sheet: HoldingPowerSheet,
    },
    canExtend && {
      titleKey: "extension.title",
      icon: TimerReset,
      sheet: HoldingExtensionSheet,
    },
    !isOpen && {
      titleKey: "correct.title",
      icon: Pencil,
      sheet: CompletionSheet,
    },
    hasVacancy(assessment) && {
      titleKey: "phone.title",
      icon: PhoneCall,
      sheet: PhoneBookingSearchSheet,
    },
    isOpen && {
      titleKey: "cancel.menuItem",
      icon: CircleX,
      color: "danger",
      sheet: CancelAssessmentSheet,
    },
  ].filter(Boolean);
}

export function AssessmentMenuSheet({ assessment, onClose }) {
  const { t } = useTranslation("assessments");
  // Fixed on opening, so that a live update cannot unmount a sheet that is in use.
  const [items] = useState(() => getMenuItems(assessment));

  return (
    <Sheet
      title={t("detail.menuTitle", { reference: assessment.reference })}
      onClose={onClose}
    >
      <Column gap="none">
        {items.map(({ titleKey, ...rowProps }) => (
          <AssessmentSheetRow
            key={titleKey}
            title={t(titleKey)}
            assessment={assessment}
            onClose={onClose}
            {...rowProps}
          />
        ))}
      </Column>
    </Sheet>
  );
}
