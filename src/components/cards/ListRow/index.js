export { ListRow } from "./ListRow";
