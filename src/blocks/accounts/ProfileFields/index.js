export { ProfileFields } from "./ProfileFields";
