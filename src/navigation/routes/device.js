import { AboutScreen } from "#screens";

import { EVERYONE } from "../audiences";

export const deviceRoutes = [
  {
    name: "About",
    path: "/about",
    component: AboutScreen,
    titleKey: "device:about.title",
    audiences: EVERYONE,
  },
];
