import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { useIsWideLayout } from "#styles";

import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator();

export function TabNavigator({ tabRoutes }) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();

  const renderTabBar = (props) =>
    isWideLayout ? null : <TabBar tabRoutes={tabRoutes} {...props} />;

  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {tabRoutes.map(({ name, component, titleKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey) }}
        />
      ))}
    </Tab.Navigator>
  );
}
