import { useTranslation } from "react-i18next";

import {
  SecondFactorSettings,
  SecondFactorSetup,
  SignOutButton,
} from "#blocks";
import { Screen } from "#components";
import { useCurrentUser } from "#hooks";

/** Also the only screen of a user whose organisation requires the setup. */
export function SecondFactorScreen() {
  const { t } = useTranslation("accounts", { keyPrefix: "secondFactor" });
  const user = useCurrentUser();

  return (
    <Screen
      width="narrow"
      title={t("title")}
      subtitle={user.isSecondFactorRequired && t("required")}
    >
      {user.isSecondFactorEnabled ? (
        <SecondFactorSettings />
      ) : (
        <SecondFactorSetup />
      )}
      {user.isSecondFactorSetupRequired && <SignOutButton />}
    </Screen>
  );
}
