export { InboxBulkActions } from "./InboxBulkActions";
