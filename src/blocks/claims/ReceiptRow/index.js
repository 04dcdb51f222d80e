export { ReceiptRow } from "./ReceiptRow";
