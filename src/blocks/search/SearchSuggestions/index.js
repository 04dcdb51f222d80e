export { SearchSuggestions } from "./SearchSuggestions";
