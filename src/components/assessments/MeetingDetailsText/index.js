export { MeetingDetailsText } from "./MeetingDetailsText";
