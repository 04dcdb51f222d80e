import { StyleSheet } from "react-native";

import { getToneTokens, radii, spacing, useColors } from "#styles";

import { Icon } from "../../icons/Icon";
import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";

/** A tinted notice. `children`, such as a button, go below the message. */
export function Banner({
  title,
  message,
  icon,
  tone = "neutral",
  children,
  ...viewProps
}) {
  const colors = useColors();
  const { foreground, background } = getToneTokens(tone);
  return (
    <Row
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[background] }]}
      {...viewProps}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <Column gap="xs" isFlexible>
        {Boolean(title) && (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        )}
        {Boolean(children) && (
          <Column gap="sm" style={styles.children}>
            {children}
          </Column>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control },
  children: { paddingTop: spacing.xs },
});
