export { AskDoctorsBar } from "./AskDoctorsBar";
