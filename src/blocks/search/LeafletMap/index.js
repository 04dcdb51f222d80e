export { LeafletMap } from "./LeafletMap";
