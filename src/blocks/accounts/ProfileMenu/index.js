export { ProfileMenu } from "./ProfileMenu";
