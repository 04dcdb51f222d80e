export { DeadlineCard } from "./DeadlineCard";
