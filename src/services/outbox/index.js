export { affectsRecord, applyOutboxItems, getSyncStatus } from "./items";
export { createOutbox } from "./outbox";
