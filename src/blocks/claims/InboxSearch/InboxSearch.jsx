import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useTranslation } from "react-i18next";

import { IconButton, Row, SearchInput } from "#components";
import { useDisclosure } from "#hooks";
import { InboxFiltersSheet } from "#sheets";

/** The inbox's search field, and the button that opens its filters. */
export function InboxSearch({ inbox, style }) {
  const { t } = useTranslation("claims");
  const sheet = useDisclosure();

  return (
    <Row style={style}>
      <SearchInput
        isFlexible
        label={t("inbox.search")}
        value={inbox.search}
        onChange={(search) => inbox.updateView({ search })}
      />
      <IconButton
        icon={SlidersHorizontal}
        label={t("filters.open", { count: inbox.filterCount })}
        count={inbox.filterCount}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <InboxFiltersSheet inbox={inbox} onClose={sheet.close} />
      )}
    </Row>
  );
}
