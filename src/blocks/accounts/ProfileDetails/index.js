export { ProfileDetails } from "./ProfileDetails";
