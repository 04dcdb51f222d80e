export { NotFoundScreen } from "./NotFoundScreen";
