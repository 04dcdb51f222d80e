import { create } from "zustand";

export const useLinkStore = create(() => ({
  /** The path to open as soon as a verified user is signed in. */
  pendingPath: null,
  /** Whether a navigator has already read the URL that launched the app. */
  isLaunchUrlHandled: false,
}));
