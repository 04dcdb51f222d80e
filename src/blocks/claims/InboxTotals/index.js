export { InboxTotals } from "./InboxTotals";
