export { SecondFactorSetup } from "./SecondFactorSetup";
