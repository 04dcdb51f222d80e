import { getAudience } from "../audiences";
import { accountsRoutes } from "./accounts";
import { administrationRoutes } from "./administration";
import { assessmentsRoutes } from "./assessments";
import { claimsRoutes } from "./claims";
import { deviceRoutes } from "./device";
import { diaryRoutes } from "./diary";
import { formsRoutes } from "./forms";
import { messagesRoutes } from "./messages";
import { notificationsRoutes } from "./notifications";
import { requestsRoutes } from "./requests";
import { searchRoutes } from "./search";
import { shellRoutes } from "./shell";

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {string} path
 * @property {React.ComponentType} component
 * @property {string} titleKey The i18next key of the page title.
 * @property {string[]} audiences Who has the route; see audiences.js.
 * @property {(user: object) => boolean} [isAvailable] A further condition.
 * @property {{icon: React.ComponentType, labelKey?: string, useBadgeCount?: () => number}} [tab]
 */

/** @type {Route[]} */
export const ALL_ROUTES = [
  ...accountsRoutes,
  ...administrationRoutes,
  ...assessmentsRoutes,
  ...claimsRoutes,
  ...deviceRoutes,
  ...diaryRoutes,
  ...formsRoutes,
  ...messagesRoutes,
  ...notificationsRoutes,
  ...requestsRoutes,
  ...searchRoutes,
  ...shellRoutes,
];

export const TABS_ROUTE_NAME = "Tabs";

const HOME_ROUTE_NAMES = {
  signedOut: "SignIn",
  waiting: "Waiting",
  secondFactorSetup: "SecondFactorSetup",
};

const TAB_ORDER = [
  "Diary",
  "Requests",
  "Search",
  "Assessments",
  "Claims",
  "Forms",
  "Members",
  "OrganisationAssessments",
  "Reports",
  "AuditTrail",
  "Settings",
  "Profile",
];

/** Returns the tabs and the stack screens that `user`, or a visitor, has. */
export function getRouteTable(user) {
  const audience = getAudience(user);
  const routes = ALL_ROUTES.filter(
    ({ audiences, isAvailable = () => true }) =>
      audiences.includes(audience) && isAvailable(user)
  );
  const tabRoutes = TAB_ORDER.flatMap((tabName) =>
    routes.filter(({ name, tab }) => tab && name === tabName)
  );
  const stackRoutes = routes.filter(({ tab }) => !tab);
  const homeRouteName = HOME_ROUTE_NAMES[audience] ?? TABS_ROUTE_NAME;
  return { homeRouteName, tabRoutes, stackRoutes };
}
