export { RequestCard } from "./RequestCard";
