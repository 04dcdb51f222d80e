export { TaskHeading } from "./TaskHeading";
