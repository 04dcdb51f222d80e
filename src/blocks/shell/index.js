export { ConnectionBanner } from "./ConnectionBanner";
export { OfflineBanner } from "./OfflineBanner";
export { OutboxItemCard } from "./OutboxItemCard";
