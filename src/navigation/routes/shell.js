import { NotFoundScreen, OutboxScreen } from "#screens";

import { EVERYONE, ROLES } from "../audiences";

export const shellRoutes = [
  {
    name: "Outbox",
    path: "/sync",
    component: OutboxScreen,
    titleKey: "shell:outbox.title",
    audiences: ROLES,
  },
  {
    name: "NotFound",
    path: "*",
    component: NotFoundScreen,
    titleKey: "shell:notFound.title",
    audiences: EVERYONE,
  },
];
