export { ClockChangeNotice } from "./ClockChangeNotice";
