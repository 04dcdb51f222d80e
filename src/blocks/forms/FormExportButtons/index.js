export { FormExportButtons } from "./FormExportButtons";
