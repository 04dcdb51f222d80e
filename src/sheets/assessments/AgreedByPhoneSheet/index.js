export { AgreedByPhoneSheet } from "./AgreedByPhoneSheet";
