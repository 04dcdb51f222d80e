export { ErrorBanner } from "./ErrorBanner";
