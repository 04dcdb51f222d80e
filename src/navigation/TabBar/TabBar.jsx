import Ellipsis from "lucide-react-native/icons/ellipsis";
import { StyleSheet, View } from "react-native";

import { useDisclosure } from "#hooks";
import { useColors } from "#styles";

import { MoreTabsSheet } from "./MoreTabsSheet";
import { TabBarItem } from "./TabBarItem";

const MAX_TAB_COUNT = 5;
// Three tabs and "More" leave room for the longest labels at 320 px.
const TAB_COUNT_BESIDE_MORE = 3;
const MORE_ROUTE = {
  titleKey: "shell:navigation.more",
  tab: { icon: Ellipsis },
};

/** The bottom tab bar. Tabs that do not fit are listed under "More". */
export function TabBar({ tabRoutes, state, navigation, insets }) {
  const colors = useColors();
  const moreSheet = useDisclosure();
  const selectedName = state.routes[state.index].name;
  const visibleCount =
    tabRoutes.length > MAX_TAB_COUNT ? TAB_COUNT_BESIDE_MORE : MAX_TAB_COUNT;
  const overflowRoutes = tabRoutes.slice(visibleCount);

  return (
    <>
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
        ]}
      >
        {tabRoutes.slice(0, visibleCount).map((route) => (
          <TabBarItem
            key={route.name}
            route={route}
            isSelected={route.name === selectedName}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
        {overflowRoutes.length > 0 && (
          <TabBarItem
            route={MORE_ROUTE}
            isSelected={overflowRoutes.some(
              ({ name }) => name === selectedName
            )}
            onPress={moreSheet.open}
          />
        )}
      </View>
      <MoreTabsSheet
        routes={overflowRoutes}
        onSelect={navigation.navigate}
        {...moreSheet.sheetProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
});
