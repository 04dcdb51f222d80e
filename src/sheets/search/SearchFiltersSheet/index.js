export { SearchFiltersSheet } from "./SearchFiltersSheet";
