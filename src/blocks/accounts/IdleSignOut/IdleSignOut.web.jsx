import { useTranslation } from "react-i18next";

import { AppText, Button, Sheet } from "#components";
import { useIdleTimeout } from "#hooks";

/** Signs an idle user out of the website, after a warning. */
export function IdleSignOut() {
  const { t } = useTranslation("accounts");
  const { remainingSeconds, extendSession } = useIdleTimeout();

  return (
    <Sheet
      isOpen={remainingSeconds !== null}
      title={t("idle.title")}
      description={t("idle.description")}
      onClose={extendSession}
      footer={<Button label={t("idle.extend")} onPress={extendSession} />}
    >
      <AppText role="timer" variant="subheading" isTabular>
        {t("idle.countdown", { count: remainingSeconds })}
      </AppText>
    </Sheet>
  );
}
