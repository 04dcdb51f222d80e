import { useNavigation } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "#components";
import { useCurrentUser } from "#hooks";

import { AssessmentFormsRow } from "../../forms";
import { AssessmentMessagesRow } from "../../messages";

/** Messages, Forms and History. Admins, who are not participants, get History only. */
export function AssessmentLinks({ assessmentId }) {
  const { t } = useTranslation("assessments");
  const navigation = useNavigation();
  const { role, formsEnabled } = useCurrentUser();
  const isParticipant = role !== "admin";

  return (
    <ListCard>
      {isParticipant && <AssessmentMessagesRow assessmentId={assessmentId} />}
      {isParticipant && formsEnabled && (
        <AssessmentFormsRow assessmentId={assessmentId} />
      )}
      <ListRow
        icon={History}
        title={t("detail.history")}
        onPress={() =>
          navigation.navigate("History", {
            entity: "assessment",
            entityId: assessmentId,
          })
        }
      />
    </ListCard>
  );
}
