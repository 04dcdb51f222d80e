export { PaperFormsNotice } from "./PaperFormsNotice";
