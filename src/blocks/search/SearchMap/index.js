export { SearchMap } from "./SearchMap";
export { isMapSupported } from "./isMapSupported";
