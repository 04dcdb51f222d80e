export { SplitView } from "./SplitView";
