export { LaunchScreen } from "./LaunchScreen";
