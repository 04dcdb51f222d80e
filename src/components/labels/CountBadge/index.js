export { CountBadge } from "./CountBadge";
