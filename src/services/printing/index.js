export { exportFormPdf } from "./exportFormPdf";
