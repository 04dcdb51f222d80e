export { SignOutButton } from "./SignOutButton";
