import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { Banner } from "#components";
import { formatLongDate } from "#utils";

export function PendingChangeNotice({ change }) {
  const { t } = useTranslation("accounts");
  const { name, gmcNumber, s12ExpiryDate } = change;
  const values = {
    name,
    gmcNumber,
    s12ExpiryDate: s12ExpiryDate && formatLongDate(s12ExpiryDate),
  };
  const lines = Object.entries(values)
    .filter(([, value]) => value)
    .map(([field, value]) =>
      t("profile.pendingChange.item", { label: t(`fields.${field}`), value })
    );

  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t("profile.pendingChange.title")}
      message={lines.join("\n")}
    />
  );
}
