export { ChipGroup } from "./ChipGroup";
