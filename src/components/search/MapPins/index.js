export { DoctorPin, OriginPin } from "./MapPins";
