export { SecondFactorScreen } from "./SecondFactorScreen";
