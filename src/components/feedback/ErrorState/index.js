export { ErrorState } from "./ErrorState";
