import Compass from "lucide-react-native/icons/compass";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "#components";

export function NotFoundScreen({ navigation }) {
  const { t } = useTranslation("shell");
  return (
    <Screen title={t("notFound.title")}>
      <EmptyState
        icon={Compass}
        title={t("notFound.heading")}
        description={t("notFound.description")}
      >
        <Button
          label={t("notFound.goHome")}
          onPress={() => navigation.popToTop()}
        />
      </EmptyState>
    </Screen>
  );
}
