import Printer from "lucide-react-native/icons/printer";
import { useTranslation } from "react-i18next";

import { formatUserName } from "#utils";

import { Banner } from "../../feedback/Banner";

/** Names each of `participants` whose organisation has forms switched off. */
export function PaperFormsNotice({ participants }) {
  const { t } = useTranslation("forms");
  return participants
    .filter((participant) => !participant.canUseForms)
    .map((participant) => (
      <Banner
        key={participant.userId}
        tone="warning"
        icon={Printer}
        message={t("share.needsPaper", { name: formatUserName(participant) })}
      />
    ));
}
