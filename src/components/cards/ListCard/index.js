export { ListCard } from "./ListCard";
