import { useNavigation } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import MessageSquare from "lucide-react-native/icons/message-square";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Shield from "lucide-react-native/icons/shield";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow, SectionHeader } from "#components";
import {
  useCurrentUser,
  useDisclosure,
  useOutboxItems,
  useThemePreference,
} from "#hooks";
import { ThemeSheet } from "#sheets";

import { AppLockSetting } from "../../device";
import { SignOutButton } from "../SignOutButton";

export function ProfileMenu() {
  const { t } = useTranslation("accounts");
  const isAdmin = useCurrentUser().role === "admin";
  const queuedItemCount = useOutboxItems().length;
  const [themePreference] = useThemePreference();
  const themeSheet = useDisclosure();

  return (
    <>
      <SectionHeader title={t("profile.sections.settings")} />
      <ListCard>
        <RouteRow routeName="Security" icon={KeyRound} />
        <AppLockSetting />
        {!isAdmin && <RouteRow routeName="EmailPreferences" icon={Mail} />}
        <ListRow
          icon={SunMoon}
          title={t("theme.title")}
          value={t(`theme.options.${themePreference}`)}
          onPress={themeSheet.open}
        />
      </ListCard>
      <SectionHeader title={t("profile.sections.more")} />
      <ListCard>
        {!isAdmin && (
          <RouteRow routeName="Conversations" icon={MessageSquare} />
        )}
        <RouteRow
          routeName="Outbox"
          icon={RefreshCw}
          value={t("profile.queuedItems", { count: queuedItemCount })}
        />
        <RouteRow routeName="MyActivity" icon={History} />
        <RouteRow routeName="Privacy" icon={Shield} />
        <RouteRow routeName="About" icon={Info} />
      </ListCard>
      <SignOutButton variant="dangerOutline" />
      <ThemeSheet {...themeSheet.sheetProps} />
    </>
  );
}

function RouteRow({ routeName, ...rowProps }) {
  const { t } = useTranslation("accounts");
  const navigation = useNavigation();

  return (
    <ListRow
      title={t(`profile.links.${routeName}`)}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
}
