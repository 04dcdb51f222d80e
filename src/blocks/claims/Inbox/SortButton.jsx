import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, Icon, Touchable } from "#components";
import { spacing } from "#styles";

/** A column title that sorts the inbox by `sort`, or reverses its order. */
export function SortButton({ inbox, sort, title }) {
  const { t } = useTranslation("claims");
  const isActive = inbox.sort === sort;
  const order = isActive && inbox.order === "asc" ? "desc" : "asc";
  const ordering = t(`filters.orderings.${sort}.${order}`);

  return (
    <Touchable
      aria-label={t("inbox.sortBy", { title, ordering })}
      hitSlop={spacing.sm}
      onPress={() => inbox.updateView({ sort, order })}
      style={styles.button}
    >
      <AppText variant="badge" color={isActive ? "text" : "textMuted"}>
        {title}
      </AppText>
      {isActive && (
        <Icon
          icon={inbox.order === "asc" ? ArrowUp : ArrowDown}
          color="text"
          size={14}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
});
