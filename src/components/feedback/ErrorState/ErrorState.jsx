import CircleAlert from "lucide-react-native/icons/circle-alert";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "#utils";

import { Button } from "../../buttons/Button";
import { EmptyState } from "../EmptyState";

const DEFAULT_APPEARANCE = {
  icon: CircleAlert,
  tone: "danger",
  titleKey: "states.errorTitle",
};
const APPEARANCE_BY_CODE = {
  offline: { icon: WifiOff, tone: "neutral", titleKey: "states.offlineTitle" },
  not_found: {
    icon: SearchX,
    tone: "neutral",
    titleKey: "states.notFoundTitle",
  },
};

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const { icon, tone, titleKey } =
    APPEARANCE_BY_CODE[error.code] ?? DEFAULT_APPEARANCE;
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(titleKey)}
      description={getErrorMessage(error)}
    >
      <Button
        variant="secondary"
        label={t("actions.tryAgain")}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
