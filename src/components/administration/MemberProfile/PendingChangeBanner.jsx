import { useTranslation } from "react-i18next";

import { formatLongDate } from "#utils";

import { Banner } from "../../feedback/Banner";

const FORMATTER_BY_FIELD = {
  name: String,
  gmcNumber: String,
  s12ExpiryDate: formatLongDate,
};

export function PendingChangeBanner({ member }) {
  const { t } = useTranslation("administration", { keyPrefix: "member" });
  const lines = Object.entries(FORMATTER_BY_FIELD)
    .filter(([field]) => member.pendingChange[field])
    .map(([field, formatValue]) =>
      t(`changes.${field}`, {
        current: formatValue(member[field]),
        requested: formatValue(member.pendingChange[field]),
      })
    );
  return (
    <Banner
      tone="primary"
      title={t("changes.title")}
      message={lines.join("\n")}
    />
  );
}
