import UsersRound from "lucide-react-native/icons/users-round";

import { usePendingMemberCount } from "#hooks";
import { MemberScreen, MembersScreen, PrivacyScreen } from "#screens";

import { ROLES } from "../audiences";

export const administrationRoutes = [
  {
    name: "Members",
    path: "/members",
    component: MembersScreen,
    titleKey: "administration:members.title",
    audiences: ["admin"],
    tab: { icon: UsersRound, useBadgeCount: usePendingMemberCount },
  },
  {
    name: "Member",
    path: "/members/:userId",
    component: MemberScreen,
    titleKey: "administration:member.title",
    audiences: ["admin"],
  },
  {
    name: "Privacy",
    path: "/privacy",
    component: PrivacyScreen,
    titleKey: "administration:privacy.title",
    audiences: [...ROLES, "waiting"],
  },
];
