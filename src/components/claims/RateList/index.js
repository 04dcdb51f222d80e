export { RateList } from "./RateList";
