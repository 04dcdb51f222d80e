export { ExtendSeriesButton } from "./ExtendSeriesButton";
