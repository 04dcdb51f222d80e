export { StatCard } from "./StatCard";
