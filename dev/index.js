import { registerRootComponent } from "expo";

import { createPlatformAdapters, createServices } from "../src/services";

import { App } from "../App";
import { getApiOrigin } from "./apiOrigin";
import { TestAccountButtons } from "./TestAccountButtons";

const services = createServices({
  ...createPlatformAdapters(getApiOrigin()),
  SignInFooter: TestAccountButtons,
});

registerRootComponent(() => <App services={services} />);
