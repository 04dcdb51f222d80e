export { OptionList } from "./OptionList";
