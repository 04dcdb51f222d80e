export { LiveLocationSetting } from "./LiveLocationSetting";
