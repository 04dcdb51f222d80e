import { EmptyState } from "../../feedback/EmptyState";
import { SplitView } from "../SplitView";

const LIST_WIDTH = 400;

/** `list` alone or, if `isSplit`, beside the detail in `children`. */
export function ListDetailView({
  isSplit,
  list,
  emptyIcon,
  emptyTitle,
  children,
}) {
  if (!isSplit) return list;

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
