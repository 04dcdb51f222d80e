import { RootNavigator } from "#navigation";

import { AppProviders } from "./src/AppProviders";

/** @param {{services: object}} props `services` comes from `createServices`. */
export function App({ services }) {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
