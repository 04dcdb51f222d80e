import MapPin from "lucide-react-native/icons/map-pin";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";

import { ListCard } from "#components";
import {
  AssessmentSheetRow,
  EditAssessmentSheet,
  HoldingPowerSheet,
} from "#sheets";

/** Offers the details that a request leaves out in order to be sent quickly. */
export function MissingDetailsCard({ assessment }) {
  const { t } = useTranslation("assessments");
  const { meetingDetails, holdingPower } = assessment;
  if (meetingDetails && holdingPower) return null;

  return (
    <ListCard>
      {!meetingDetails && (
        <AssessmentSheetRow
          icon={MapPin}
          title={t("detail.addMeetingDetails")}
          subtitle={t("detail.addMeetingDetailsHint")}
          sheet={EditAssessmentSheet}
          assessment={assessment}
        />
      )}
      {!holdingPower && (
        <AssessmentSheetRow
          icon={Timer}
          title={t("detail.addHoldingPower")}
          subtitle={t("detail.addHoldingPowerHint")}
          sheet={HoldingPowerSheet}
          assessment={assessment}
        />
      )}
    </ListCard>
  );
}
