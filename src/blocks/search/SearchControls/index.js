export { SearchControls } from "./SearchControls";
