import { useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";

import { useLinkState } from "#hooks";

import {
  createLinking,
  createOpenPathAction,
  createOpenTabAction,
} from "./linking";

/**
 * Returns the NavigationContainer props that open links, and that keep a link
 * from one audience's navigator until a member's navigator can open it.
 */
export function useLinkHandling(routeTable, isMember) {
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(() => createLinking(routeTable), [routeTable]);
  const {
    pendingPath,
    setPendingPath,
    isLaunchUrlHandled,
    markLaunchUrlHandled,
  } = useLinkState();
  const [initialState] = useState(() =>
    isLaunchUrlHandled
      ? linking.getStateFromPath(pendingPath ?? "/")
      : undefined
  );

  useEffect(() => {
    if (!isReady || !isMember || !pendingPath) return;
    navigation.dispatch(createOpenPathAction(pendingPath, routeTable));
    setPendingPath(null);
  }, [isReady, isMember, pendingPath, setPendingPath, navigation, routeTable]);

  function storeDeferredPath() {
    const nextPath = navigation.getCurrentRoute()?.params?.next;
    if (typeof nextPath === "string" && !isMember) setPendingPath(nextPath);
  }

  function handleReady() {
    markLaunchUrlHandled();
    storeDeferredPath();
    setIsReady(true);
  }

  // A pushed screen is outside the tab navigator, so it cannot reach a tab.
  function handleUnhandledAction({ type, payload }) {
    if (routeTable.tabRoutes.some(({ name }) => name === payload?.name)) {
      navigation.dispatch(createOpenTabAction(payload.name, payload.params));
    } else {
      console.error(`no navigator handled ${type} to ${payload?.name}`);
    }
  }

  return {
    ref: navigation,
    linking,
    initialState,
    onReady: handleReady,
    onStateChange: storeDeferredPath,
    onUnhandledAction: handleUnhandledAction,
  };
}
