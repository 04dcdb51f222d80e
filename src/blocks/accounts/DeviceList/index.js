export { DeviceList } from "./DeviceList";
