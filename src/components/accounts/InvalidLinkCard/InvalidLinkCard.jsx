import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { OutcomeCard } from "../OutcomeCard";

export function InvalidLinkCard(cardProps) {
  const { t } = useTranslation("accounts");

  return (
    <OutcomeCard
      icon={Unlink}
      tone="warning"
      title={t("invalidLinkTitle")}
      {...cardProps}
    />
  );
}
