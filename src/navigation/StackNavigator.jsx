import { createStackNavigator } from "@react-navigation/stack";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsWideLayout } from "#styles";

import { TABS_ROUTE_NAME } from "./routes";
import { Sidebar } from "./Sidebar";
import { TabNavigator } from "./TabNavigator";
import { useScreenAnimation } from "./useScreenAnimation";

const Stack = createStackNavigator();

/** Identifies a screen by its path parameters, so each record gets its own. */
function getScreenId(path, params) {
  return path.replace(/:(\w+)/g, (_, name) => params?.[name]);
}

/** The root stack. Its layout keeps the sidebar beside pushed screens. */
export function StackNavigator({ homeRouteName, tabRoutes, stackRoutes }) {
  const { t } = useTranslation();
  const animation = useScreenAnimation();
  const hasTabs = tabRoutes.length > 0;
  const hasSidebar = useIsWideLayout() && hasTabs;

  const renderLayout = ({ state, children }) => (
    <View style={styles.layout}>
      {hasSidebar && <Sidebar tabRoutes={tabRoutes} state={state} />}
      <View style={styles.content}>{children}</View>
    </View>
  );

  return (
    <Stack.Navigator
      initialRouteName={homeRouteName}
      layout={renderLayout}
      screenOptions={{
        headerShown: false,
        cardStyle: styles.content,
        animation,
      }}
    >
      {hasTabs && (
        <Stack.Screen name={TABS_ROUTE_NAME}>
          {() => <TabNavigator tabRoutes={tabRoutes} />}
        </Stack.Screen>
      )}
      {stackRoutes.map(({ name, path, component, titleKey }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          getId={({ params }) => getScreenId(path, params)}
          options={{ title: t(titleKey) }}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: "row" },
  content: { flex: 1 },
});
