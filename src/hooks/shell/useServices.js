import { createContext, use } from "react";
import { useStore } from "zustand";

export const ServicesContext = createContext(null);

/** Returns the services that the entry file passed to `<App>`. */
export function useServices() {
  return use(ServicesContext);
}

export function useIsOffline() {
  return useStore(useServices().connectivity, (state) => state.isOffline);
}
