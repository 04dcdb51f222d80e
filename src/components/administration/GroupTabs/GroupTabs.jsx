import { useIsWideLayout } from "#styles";

import { SegmentedControl } from "../../inputs/SegmentedControl";
import { SectionHeader } from "../../texts/SectionHeader";

/** Chooses a group of a list. A search covers all groups, so it shows a heading. */
export function GroupTabs({ isSearching, searchTitle, ...controlProps }) {
  const isWideLayout = useIsWideLayout();
  return isSearching ? (
    <SectionHeader title={searchTitle} />
  ) : (
    <SegmentedControl isStretched={!isWideLayout} {...controlProps} />
  );
}
