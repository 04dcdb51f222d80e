export { OutcomeCard } from "./OutcomeCard";
