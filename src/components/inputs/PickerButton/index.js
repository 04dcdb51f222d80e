export { PickerButton } from "./PickerButton";
