import { useIsWideLayout } from "#styles";

import { EmptyState } from "../../feedback";
import { SplitView } from "../../layout";

const LIST_WIDTH = 400;

/** `list` alone or, in the wide layout, beside the detail in `children`. */
export function AssessmentPanes({ list, emptyIcon, emptyTitle, children }) {
  if (!useIsWideLayout()) return list;

  const emptyDetail = (
    <EmptyState icon={emptyIcon} tone="neutral" title={emptyTitle} />
  );
  return (
    <SplitView
      list={list}
      listWidth={LIST_WIDTH}
      detail={children || emptyDetail}
    />
  );
}
