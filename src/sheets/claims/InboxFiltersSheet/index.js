export { InboxFiltersSheet } from "./InboxFiltersSheet";
