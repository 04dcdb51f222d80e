import { StyleSheet, View } from "react-native";

import { typography } from "#styles";

import { Icon } from "../../icons/Icon";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";

/** Text after a small icon that is centred on its first line. */
export function IconText({
  icon,
  color,
  iconColor = color,
  variant = "body",
  ...textProps
}) {
  const { fontSize, lineHeight } = typography[variant];
  return (
    <Row align="flex-start">
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} color={iconColor} size={fontSize + 2} />
      </View>
      <AppText
        variant={variant}
        color={color}
        style={styles.text}
        {...textProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { justifyContent: "center" },
  text: { flexShrink: 1, minWidth: 0 },
});
