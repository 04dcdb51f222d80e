import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "#styles";
import { getPageItems } from "#utils";

import { ErrorState } from "../../feedback/ErrorState";
import { QueryView } from "../../feedback/QueryView";
import { Skeleton } from "../../feedback/Skeleton";
import { Column } from "../../layout/Column";
import { usePullToRefresh } from "../../wrappers/usePullToRefresh";
import { ListCell } from "./ListCell";

const getItemId = (item) => item.id;

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/**
 * A virtualised list of a query's pages, with its loading, empty, error and
 * offline states. Its parent must not scroll. Other props go to FlashList.
 *
 * @param {object} props
 * @param {object[]} [props.items] Replaces the query's items, as when they are
 *   grouped or include unsynced ones.
 * @param {(item: object, index: number) => React.ReactElement} props.renderItem
 */
export function PagedList({
  query,
  items = getPageItems(query.data),
  renderItem,
  header,
  footer,
  empty,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(query.refetch);

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <View style={styles.container}>
      <FlashList
        tabIndex={0}
        data={items}
        keyExtractor={getItemId}
        renderItem={({ item, index }) => renderItem(item, index)}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponent={
          header ? <Column style={styles.header}>{header}</Column> : null
        }
        ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
        ListFooterComponent={
          <Column style={[styles.footer, { marginBottom: insets.bottom }]}>
            {query.isFetchingNextPage && <Skeleton count={1} />}
            {query.isFetchNextPageError && (
              <ErrorState error={query.error} onRetry={fetchNextPage} />
            )}
            {footer}
          </Column>
        }
        refreshControl={refreshControl}
        onEndReached={fetchNextPage}
        // Otherwise an item added at the top would appear above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list extends into the margin so that it does not clip card shadows.
  container: { flex: 1, marginHorizontal: -spacing.md },
  content: { paddingHorizontal: spacing.md },
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingVertical: spacing.md },
});
