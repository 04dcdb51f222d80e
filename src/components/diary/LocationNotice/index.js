export { LocationNotice } from "./LocationNotice";
