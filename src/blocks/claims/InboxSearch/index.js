export { InboxSearch } from "./InboxSearch";
