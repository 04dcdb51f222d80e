export { SyncBadge } from "./SyncBadge";
