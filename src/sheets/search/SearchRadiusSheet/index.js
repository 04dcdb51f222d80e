export { SearchRadiusSheet } from "./SearchRadiusSheet";
