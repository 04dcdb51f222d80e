export { LinkOutcome } from "./LinkOutcome";
