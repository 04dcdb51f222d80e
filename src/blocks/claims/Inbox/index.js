export { InboxList } from "./InboxList";
export { InboxTable } from "./InboxTable";
