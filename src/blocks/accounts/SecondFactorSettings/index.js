export { SecondFactorSettings } from "./SecondFactorSettings";
