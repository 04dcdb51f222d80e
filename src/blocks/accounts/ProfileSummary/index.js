export { ProfileSummary } from "./ProfileSummary";
