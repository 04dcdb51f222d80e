export { LaunchScreen } from "./LaunchScreen";
export { NotFoundScreen } from "./NotFoundScreen";
export { OutboxScreen } from "./OutboxScreen";
