export { EndingSeriesList } from "./EndingSeriesList";
