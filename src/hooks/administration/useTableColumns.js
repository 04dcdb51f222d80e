import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

// Below this window width, a table beside a pane has room for two columns.
const SECONDARY_COLUMN_MIN_WIDTH = 1280;

/** Titles `columns` from `<keyPrefix>.columns`, without those that do not fit. */
export function useTableColumns(keyPrefix, columns) {
  const { t } = useTranslation("administration", { keyPrefix });
  const { width } = useWindowDimensions();
  return columns
    .filter(
      (column) => !column.isSecondary || width >= SECONDARY_COLUMN_MIN_WIDTH
    )
    .map((column) => ({ ...column, title: t(`columns.${column.key}`) }));
}
