export { DateTimeInput } from "./DateTimeInput";
