import { StyleSheet, View } from "react-native";

import { radii, spacing, useColors } from "#styles";
import { formatTime, formatUserName } from "#utils";

import { AppText } from "../../texts/AppText";

/** One message. The user's own sit at the right and carry no name. */
export function MessageBubble({ message, isOwn }) {
  const colors = useColors();
  const { senderName, senderRole, text, createdAt } = message;
  const fill = isOwn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View
      accessible
      style={[styles.bubble, isOwn ? styles.sent : styles.received, fill]}
    >
      {!isOwn && (
        <AppText variant="badge" color="accent">
          {formatUserName({ name: senderName, role: senderRole })}
        </AppText>
      )}
      <AppText selectable color={isOwn ? "onPrimary" : "text"}>
        {text}
      </AppText>
      <AppText
        isTabular
        variant="caption"
        align="right"
        color={isOwn ? "onPrimary" : "textMuted"}
      >
        {formatTime(createdAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "84%",
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  sent: { alignSelf: "flex-end", borderBottomRightRadius: spacing.xs },
  received: { alignSelf: "flex-start", borderBottomLeftRadius: spacing.xs },
});
