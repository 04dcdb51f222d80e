export { BookingSummaryCard } from "./BookingSummaryCard";
