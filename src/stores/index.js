export { useAppLockStore } from "./appLockStore";
export { useLinkStore } from "./linkStore";
export { usePreferencesStore } from "./preferencesStore";
export { useSearchStore } from "./searchStore";
