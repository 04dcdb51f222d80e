import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppText, Logo, Row } from "#components";
import { spacing, useColors } from "#styles";

import { AccountLink, TabLink } from "./SidebarLinks";

/** Replaces the tab bar on a wide screen. `state` is the root stack's. */
export function Sidebar({ tabRoutes, state }) {
  const { t } = useTranslation("shell");
  const colors = useColors();
  const selectedName =
    getFocusedRouteNameFromRoute(state.routes[0]) ?? tabRoutes[0].name;

  return (
    <SafeAreaView
      role="navigation"
      aria-label={t("navigation.label")}
      edges={["top", "bottom", "left"]}
      style={[
        styles.sidebar,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Row style={styles.brand}>
        <Logo size={32} />
        <AppText variant="heading">{t("appName")}</AppText>
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        {tabRoutes.map((route) => {
          const Link = route.name === "Profile" ? AccountLink : TabLink;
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
  brand: { padding: spacing.xl, paddingBottom: spacing.md },
  links: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
});
