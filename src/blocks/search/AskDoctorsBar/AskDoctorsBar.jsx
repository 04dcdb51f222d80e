import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";

import { Button, Row } from "#components";
import { MAX_SELECTED_DOCTORS, selectNearestDoctors } from "#utils";

import { useDoctorActions } from "../DoctorActionsProvider";

/** Asks several `doctors` at once: the nearest, or those in `selection`. */
export function AskDoctorsBar({ doctors, selection }) {
  const { t } = useTranslation("search");
  const { requestDoctors } = useDoctorActions();

  const mode = selection.isActive ? "selected" : "nearest";
  const recipients = selection.isActive
    ? selection.selectedDoctors
    : selectNearestDoctors(doctors);

  return (
    <Row>
      {selection.isActive ? (
        <Button
          variant="secondary"
          label={t("actions.cancel")}
          onPress={selection.endSelection}
        />
      ) : (
        <Button
          variant="secondary"
          icon={ListChecks}
          label={t("ask.select")}
          onPress={selection.startSelection}
        />
      )}
      <Button
        isFlexible
        isDisabled={recipients.length === 0}
        label={t(`ask.${mode}`, {
          count: recipients.length,
          maxCount: MAX_SELECTED_DOCTORS,
        })}
        onPress={() => requestDoctors(recipients)}
      />
    </Row>
  );
}
