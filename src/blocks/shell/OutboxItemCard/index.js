export { OutboxItemCard } from "./OutboxItemCard";
