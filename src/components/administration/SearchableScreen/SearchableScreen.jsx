import { StyleSheet, View } from "react-native";

import { useIsWideLayout } from "#styles";

import { Button } from "../../buttons/Button";
import { IconButton } from "../../buttons/IconButton";
import { SearchInput } from "../../inputs/SearchInput";
import { Column } from "../../layout/Column";
import { Screen } from "../../wrappers/Screen";

/**
 * The frame of an admin's list. The search box sits in the header of the wide
 * layout, and below it on a phone.
 *
 * @param {object} props
 * @param {object} props.search The props of the SearchInput.
 * @param {object} [props.action] The props of a header button with an icon.
 */
export function SearchableScreen({ title, search, action, children }) {
  const isWideLayout = useIsWideLayout();
  const actions = isWideLayout ? (
    <>
      <View style={styles.search}>
        <SearchInput {...search} />
      </View>
      {action && <Button variant="secondary" {...action} />}
    </>
  ) : (
    action && <IconButton {...action} />
  );
  return (
    <Screen title={title} actions={actions} width="wide" isScrollable={false}>
      <Column gap={isWideLayout ? "lg" : "md"} isFlexible>
        {!isWideLayout && <SearchInput {...search} />}
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { width: 300 },
});
