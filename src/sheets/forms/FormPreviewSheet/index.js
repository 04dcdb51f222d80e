export { FormPreviewSheet } from "./FormPreviewSheet";
