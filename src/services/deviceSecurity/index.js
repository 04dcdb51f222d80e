export { deviceSecurity } from "./deviceSecurity";
