import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { EmailConfirmationNotice } from "#blocks";
import { Badge, ListCard, ListRow, Screen } from "#components";
import { useCurrentUser, useDisclosure } from "#hooks";
import { ChangeEmailSheet, ChangePasswordSheet } from "#sheets";

export function SecurityScreen({ navigation }) {
  const { t } = useTranslation("accounts");
  const { email, isSecondFactorEnabled } = useCurrentUser();
  const emailSheet = useDisclosure();
  const passwordSheet = useDisclosure();

  return (
    <Screen title={t("security.title")}>
      <EmailConfirmationNotice />
      <ListCard>
        <ListRow
          icon={Mail}
          title={t("fields.email")}
          subtitle={email}
          onPress={emailSheet.open}
        />
        <ListRow
          icon={KeyRound}
          title={t("changePassword.title")}
          subtitle={t("security.passwordDescription")}
          onPress={passwordSheet.open}
        />
        <ListRow
          icon={ShieldCheck}
          title={t("secondFactor.title")}
          subtitle={t("security.secondFactorDescription")}
          trailing={
            isSecondFactorEnabled ? (
              <Badge tone="success" label={t("security.on")} />
            ) : (
              <Badge label={t("security.off")} />
            )
          }
          onPress={() => navigation.navigate("SecondFactor")}
        />
        <ListRow
          icon={MonitorSmartphone}
          title={t("devices.title")}
          subtitle={t("security.devicesDescription")}
          onPress={() => navigation.navigate("Devices")}
        />
      </ListCard>
      {emailSheet.isOpen && <ChangeEmailSheet onClose={emailSheet.close} />}
      {passwordSheet.isOpen && (
        <ChangePasswordSheet onClose={passwordSheet.close} />
      )}
    </Screen>
  );
}
