export { SlotCorrection } from "./SlotCorrection";
