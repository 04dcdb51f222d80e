export { IdleSignOut } from "./IdleSignOut";
export { SignInForm } from "./SignInForm";
