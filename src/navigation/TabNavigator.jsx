import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { useIsWideLayout } from "#styles";

import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator();

/** In a browser, the controls of a tab behind the selected one can take focus. */
function TabScene({ children }) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.scene, !isFocused && styles.hidden]}>{children}</View>
  );
}

export function TabNavigator({ tabRoutes }) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();

  const renderTabBar = (props) =>
    isWideLayout ? null : <TabBar tabRoutes={tabRoutes} {...props} />;

  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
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

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: Platform.select({ web: { visibility: "hidden" }, default: {} }),
});
