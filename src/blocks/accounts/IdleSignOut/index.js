export { IdleSignOut } from "./IdleSignOut";
