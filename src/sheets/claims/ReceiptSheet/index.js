export { ReceiptSheet } from "./ReceiptSheet";
