export { AvailableNowCard } from "./AvailableNowCard";
