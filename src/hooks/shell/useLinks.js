import { useLinkStore } from "#stores";

const setPendingPath = (pendingPath) => useLinkStore.setState({ pendingPath });

const markLaunchUrlHandled = () =>
  useLinkStore.setState({ isLaunchUrlHandled: true });

/**
 * Returns `openPath(path)`, which opens a path such as a notification's
 * `targetPath`: at once, or after sign-in. It also works outside a navigator.
 */
export function useOpenPath() {
  return setPendingPath;
}

/** The root navigator's side of `useOpenPath`. */
export function useLinkState() {
  return { ...useLinkStore(), setPendingPath, markLaunchUrlHandled };
}
