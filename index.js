import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { createPlatformAdapters, createServices } from "#services";

import { App } from "./App";

const apiOrigin =
  Platform.OS === "web"
    ? window.location.origin
    : process.env.EXPO_PUBLIC_API_URL;
if (!apiOrigin) {
  throw new Error(
    "EXPO_PUBLIC_API_URL must be the server's origin at build time"
  );
}

const services = createServices(createPlatformAdapters(apiOrigin));

registerRootComponent(() => <App services={services} />);
