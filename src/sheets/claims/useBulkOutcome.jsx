import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, showToast } from "#components";
import { formatDoctorName, getDecisionErrorMessage, joinDetails } from "#utils";

/**
 * Reports the results of a bulk action. If every claim succeeded, the sheet
 * closes; otherwise `sheetProps` explain each refusal in the same sheet.
 *
 * @param {"approve" | "pay"} action
 */
export function useBulkOutcome(action, claims, onClose) {
  const { t } = useTranslation("claims");
  const [refusals, setRefusals] = useState([]);
  const count = claims.length;

  function showResults({ results }) {
    const refusedResults = results.filter(({ errorCode }) => errorCode);
    setRefusals(refusedResults);
    if (refusedResults.length === 0) {
      showToast(t(`${action}.done`, { count }));
      onClose();
    }
  }

  function renderRefusal({ id, errorCode, latestChange }) {
    const { reference, doctorName } = claims.find((claim) => claim.id === id);
    return (
      <Banner
        key={id}
        role="alert"
        tone="warning"
        icon={CircleAlert}
        title={joinDetails(reference, formatDoctorName(doctorName))}
        message={getDecisionErrorMessage(errorCode, latestChange)}
      />
    );
  }

  const sheetProps = refusals.length > 0 && {
    title: t(`${action}.partlyDone`, {
      count,
      doneCount: count - refusals.length,
    }),
    children: refusals.map(renderRefusal),
    footer: <Button label={t("actions.done")} onPress={() => onClose()} />,
    onClose,
  };

  return { showResults, sheetProps };
}
