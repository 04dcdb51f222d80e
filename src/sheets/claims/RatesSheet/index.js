export { RatesSheet } from "./RatesSheet";
