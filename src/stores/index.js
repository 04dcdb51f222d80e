export { useLinkStore } from "./linkStore";
export { usePreferencesStore } from "./preferencesStore";
