import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppText, Logo, Row } from "#components";
import { spacing, useColors } from "#styles";

import { AccountLink, RailLink, TabLink } from "./SidebarLinks";

// A narrower window needs the room for a list beside its detail, so it gets a rail.
const MIN_WINDOW_WIDTH_WITH_FULL_SIDEBAR = 1280;

/** Replaces the tab bar on a wide screen. `state` is the root stack's. */
export function Sidebar({ tabRoutes, state }) {
  const { t } = useTranslation("shell");
  const colors = useColors();
  const isRail =
    useWindowDimensions().width < MIN_WINDOW_WIDTH_WITH_FULL_SIDEBAR;
  const selectedName =
    getFocusedRouteNameFromRoute(state.routes[0]) ?? tabRoutes[0].name;

  return (
    <SafeAreaView
      role="navigation"
      aria-label={t("navigation.label")}
      edges={["top", "bottom", "left"]}
      style={[
        styles.sidebar,
        isRail && styles.rail,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Row justify={isRail ? "center" : "flex-start"} style={styles.brand}>
        <Logo size={32} />
        {!isRail && <AppText variant="heading">{t("appName")}</AppText>}
      </Row>
      <ScrollView
        contentContainerStyle={[styles.links, isRail && styles.railLinks]}
      >
        {tabRoutes.map((route) => {
          const FullLink = route.name === "Profile" ? AccountLink : TabLink;
          const Link = isRail ? RailLink : FullLink;
          return (
            <Link
              key={route.name}
              route={route}
              isSelected={route.name === selectedName}
            />
          );
        })}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 248, borderRightWidth: 1 },
  rail: { width: 104 },
  brand: { padding: spacing.xl, paddingBottom: spacing.md },
  links: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  railLinks: { paddingHorizontal: spacing.sm },
});
