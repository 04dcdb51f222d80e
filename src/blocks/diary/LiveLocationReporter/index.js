export { LiveLocationReporter } from "./LiveLocationReporter";
