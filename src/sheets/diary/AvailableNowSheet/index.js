export { AvailableNowSheet } from "./AvailableNowSheet";
