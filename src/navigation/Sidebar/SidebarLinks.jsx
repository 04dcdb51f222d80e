import { useLinkProps } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  Avatar,
  Badge,
  Column,
  CountBadge,
  Icon,
  Touchable,
} from "#components";
import { useCurrentUser } from "#hooks";
import { radii, sizes, spacing, useColors } from "#styles";
import { formatUserName } from "#utils";

import { createOpenTabAction } from "../linking";
import { useTabItem } from "../useTabItem";

function SidebarLink({ route, isSelected, style, ...touchableProps }) {
  const colors = useColors();
  const linkProps = useLinkProps({
    href: route.path,
    action: createOpenTabAction(route.name),
  });
  const backgroundColor = isSelected ? colors.primaryMuted : colors.surface;
  return (
    <Touchable
      aria-current={isSelected ? "page" : undefined}
      style={[styles.link, { backgroundColor }, style]}
      {...linkProps}
      {...touchableProps}
    />
  );
}

export function TabLink({ route, isSelected }) {
  const { icon, label, accessibleLabel, count } = useTabItem(route);
  const color = isSelected ? "primary" : "textMuted";
  return (
    <SidebarLink
      route={route}
      isSelected={isSelected}
      aria-label={accessibleLabel}
    >
      <Icon icon={icon} color={color} />
      <AppText weight="medium" color={color} style={styles.label}>
        {label}
      </AppText>
      {count > 0 && (
        <Badge label={count} tone={isSelected ? "primary" : "neutral"} />
      )}
    </SidebarLink>
  );
}

export function RailLink({ route, isSelected }) {
  const { icon, label, accessibleLabel, count } = useTabItem(route);
  const color = isSelected ? "primary" : "textMuted";
  return (
    <SidebarLink
      route={route}
      isSelected={isSelected}
      aria-label={accessibleLabel}
      style={styles.railLink}
    >
      <Icon icon={icon} color={color} size={22} />
      <AppText
        variant="badge"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </AppText>
      <View aria-hidden style={styles.railCount}>
        <CountBadge count={count} />
      </View>
    </SidebarLink>
  );
}

/** The Profile tab, shown as the user's name and organisation. */
export function AccountLink({ route, isSelected }) {
  const user = useCurrentUser();
  const { label } = useTabItem(route);
  return (
    <SidebarLink route={route} isSelected={isSelected} style={styles.account}>
      <View role="img" aria-label={label}>
        <Avatar name={user.name} tone="accent" size={40} />
      </View>
      <Column gap="none" isFlexible>
        <AppText variant="label" numberOfLines={1}>
          {formatUserName(user)}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {user.organisations[0]?.name}
        </AppText>
      </Column>
    </SidebarLink>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
  railLink: {
    flexDirection: "column",
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  railCount: { position: "absolute", top: spacing.xs, left: "55%" },
  account: { marginTop: "auto", paddingVertical: spacing.sm },
});
