export { createCrashReporter } from "./crashReporter";
