export { expect } from "@playwright/test";

export {
  createNotifications,
  createOrganisation,
  createTeam,
  createUser,
  getSeededUser,
  listEmails,
  PASSWORD,
} from "./api";
export { captureScreen } from "./captureScreen";
export { captureQueryStates } from "./captureQueryStates";
export { test } from "./fixtures";
export * from "./keyboard";
export { VIEWPORTS } from "./settings";
