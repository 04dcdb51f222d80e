export { PayerTotalsSheet } from "./PayerTotalsSheet";
