import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "#components";

/** Leaves a screen that an emailed link opened, for the user's first screen. */
export function ExitLinkButton() {
  const { t } = useTranslation("accounts");
  const navigation = useNavigation();

  return <Button label={t("continue")} onPress={() => navigation.popToTop()} />;
}
