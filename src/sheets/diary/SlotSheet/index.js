export { SlotSheet } from "./SlotSheet";
