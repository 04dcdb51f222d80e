import { NotificationsScreen } from "#screens";

import { ROLES } from "../audiences";

export const notificationsRoutes = [
  {
    name: "Notifications",
    path: "/notifications",
    component: NotificationsScreen,
    titleKey: "notifications:title",
    audiences: ROLES,
  },
];
