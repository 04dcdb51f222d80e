export { SecretText } from "./SecretText";
