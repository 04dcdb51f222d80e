export { EditApplicationScreen } from "./EditApplicationScreen";
