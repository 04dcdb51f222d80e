import { EmptyPane } from "../../feedback/EmptyPane";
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

  return (
    <SplitView
      list={list}
      listWidth={LIST_WIDTH}
      detail={children || <EmptyPane icon={emptyIcon} title={emptyTitle} />}
    />
  );
}
