import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";

import { Banner, Button, Row } from "#components";
import { useNotificationPermission } from "#hooks";

function Notice({ message, actionLabel, onAction }) {
  const { t } = useTranslation("device");
  return (
    <Banner
      icon={BellOff}
      tone="accent"
      title={t("alerts.offTitle")}
      message={message}
    >
      {onAction && (
        <Row>
          <Button
            variant="secondary"
            isCompact
            label={actionLabel}
            onPress={() => onAction()}
          />
        </Row>
      )}
    </Banner>
  );
}

/** Says how to turn system notifications on, while they are off. */
export function AlertPermissionNotice() {
  const { t } = useTranslation("device");
  const { permission, requestPermission, openSettings } =
    useNotificationPermission();

  if (permission === "undetermined") {
    return (
      <Notice
        message={t("alerts.undetermined")}
        actionLabel={t("alerts.turnOn")}
        onAction={requestPermission}
      />
    );
  }
  if (permission !== "denied") return null;
  return (
    <Notice
      message={t(
        openSettings ? "alerts.deniedOnPhone" : "alerts.deniedInBrowser"
      )}
      actionLabel={t("alerts.openSettings")}
      onAction={openSettings}
    />
  );
}
