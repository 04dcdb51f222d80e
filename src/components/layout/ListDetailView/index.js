export { ListDetailView } from "./ListDetailView";
