export { DOCTOR_PIN_SIZE, DoctorPin, OriginPin } from "./MapPins";
