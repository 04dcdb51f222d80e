import {
  CommonActions,
  findFocusedRoute,
  getStateFromPath,
} from "@react-navigation/native";
import { createURL } from "expo-linking";

import { ROLES } from "./audiences";
import { ALL_ROUTES, TABS_ROUTE_NAME } from "./routes";

function createPathTable(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

const ALL_PATHS_CONFIG = { screens: createPathTable(ALL_ROUTES) };

/** Returns the `{name, params}` that `path` names, whoever may open it. */
function parsePath(path) {
  try {
    return findFocusedRoute(getStateFromPath(path, ALL_PATHS_CONFIG));
  } catch {
    // A malformed escape sequence makes the parser throw.
    return { name: "NotFound", path };
  }
}

function createTabsRoute(tabRoute) {
  return { name: TABS_ROUTE_NAME, state: { routes: [tabRoute] } };
}

/** Returns the stack for `path`: home, with the linked screen above it. */
function createStackForPath(path, { homeRouteName, tabRoutes, stackRoutes }) {
  const homeRoute = { name: homeRouteName };
  const [firstSegment] = path.replace(/^\//, "").split(/[/?]/);
  if (!firstSegment) return [homeRoute];

  const target = parsePath(path);
  if (target.name === homeRouteName) return [target];
  const isTarget = ({ name }) => name === target.name;
  if (tabRoutes.some(isTarget)) return [createTabsRoute(target)];
  if (stackRoutes.some(isTarget)) {
    const tab = tabRoutes.find((route) => route.path === `/${firstSegment}`);
    return [tab ? createTabsRoute({ name: tab.name }) : homeRoute, target];
  }

  const { audiences } = ALL_ROUTES.find(isTarget);
  if (!ROLES.some((role) => audiences.includes(role))) return [homeRoute];
  return homeRouteName === TABS_ROUTE_NAME
    ? [homeRoute, { name: "NotFound", path }]
    : [{ ...homeRoute, params: { next: path } }];
}

/**
 * Returns React Navigation's linking options. A link that needs a verified
 * user opens the home screen with the link in its `next` parameter.
 */
export function createLinking(routeTable) {
  return {
    prefixes: [createURL("/"), "tercet://"],
    config: {
      initialRouteName: routeTable.homeRouteName,
      screens: {
        [TABS_ROUTE_NAME]: { screens: createPathTable(routeTable.tabRoutes) },
        ...createPathTable(routeTable.stackRoutes),
      },
    },
    getStateFromPath: (path) => ({
      routes: createStackForPath(path, routeTable),
    }),
  };
}

/** Returns the action that closes any pushed screens and selects a tab. */
export function createOpenTabAction(name, params) {
  return CommonActions.navigate(
    TABS_ROUTE_NAME,
    { screen: name, params },
    { pop: true }
  );
}

/** Returns the action that opens `path` from the current screen. */
export function createOpenPathAction(path, routeTable) {
  const route = createStackForPath(path, routeTable).at(-1);
  const tabRoute = route.state?.routes[0];
  return tabRoute
    ? createOpenTabAction(tabRoute.name, tabRoute.params)
    : CommonActions.navigate(route.name, route.params, { pop: true });
}
