import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { Banner, ConfirmSheet } from "#components";
import { useOutboxItems, useSignOut } from "#hooks";

/** Confirms signing out, with a warning if that discards unsynced writes. */
export function SignOutSheet(sheetProps) {
  const { t } = useTranslation("shell");
  const signOut = useSignOut();
  const count = useOutboxItems().length;

  return (
    <ConfirmSheet
      title={t("signOut.title")}
      description={t("signOut.description")}
      confirmLabel={t(count ? "signOut.confirmUnsynced" : "signOut.confirm")}
      isDestructive={count > 0}
      onConfirm={signOut}
      {...sheetProps}
    >
      {count > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t("signOut.unsyncedTitle", { count })}
          message={t("signOut.unsyncedMessage", { count })}
        />
      )}
    </ConfirmSheet>
  );
}
