import { NavigationContainer, useTheme } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ScreenSlotsContext } from "#components";
import { joinDetails } from "#utils";

import { getAudience, ROLES } from "./audiences";
import { getRouteTable } from "./routes";
import { getScreenSlots } from "./screenSlots";
import { StackNavigator } from "./StackNavigator";
import { useLinkHandling } from "./useLinkHandling";

/** The navigation container of one audience. `user` is unset when signed out. */
export function AudienceNavigator({ user }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const audience = getAudience(user);
  const isMember = ROLES.includes(audience);
  const routeTable = useMemo(() => getRouteTable(user), [user]);
  const containerProps = useLinkHandling(routeTable, isMember);

  const formatTitle = (options) => joinDetails(options?.title, t("appName"));

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: formatTitle }}
      {...containerProps}
    >
      <ScreenSlotsContext value={getScreenSlots(audience)}>
        <StackNavigator {...routeTable} />
      </ScreenSlotsContext>
    </NavigationContainer>
  );
}
