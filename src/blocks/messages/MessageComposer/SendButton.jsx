import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon, Touchable } from "#components";
import { radii, sizes, useColors } from "#styles";

export function SendButton({ isLoading, onPress }) {
  const { t } = useTranslation("messages");
  const colors = useColors();

  return (
    <Touchable
      aria-label={t("composer.send")}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon icon={ArrowUp} color="onPrimary" size={22} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
