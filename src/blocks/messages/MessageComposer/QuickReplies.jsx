import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "#components";
import { useCurrentUser } from "#hooks";
import { spacing } from "#styles";

/** Common messages for the user's role, each sent in one tap. */
export function QuickReplies({ isDisabled, onSend }) {
  const { t } = useTranslation("messages");
  const { role } = useCurrentUser();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {t(`quickReplies.${role}`, { returnObjects: true }).map((text) => (
        <Chip
          key={text}
          label={text}
          aria-label={t("composer.sendQuickReply", { text })}
          disabled={isDisabled}
          onPress={() => onSend(text)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
