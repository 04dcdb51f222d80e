export { Column } from "./Column";
