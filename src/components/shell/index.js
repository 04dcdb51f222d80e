export { StatusStrip } from "./StatusStrip";
export { SyncBadge } from "./SyncBadge";
