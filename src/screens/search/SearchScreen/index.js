export { SearchScreen } from "./SearchScreen";
