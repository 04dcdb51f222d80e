import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import UsersRound from "lucide-react-native/icons/users-round";

import { usePendingMemberCount } from "#hooks";
import {
  AuditTrailScreen,
  HistoryScreen,
  MemberScreen,
  MembersScreen,
  MyActivityScreen,
  OrganisationAssessmentsScreen,
  PrivacyScreen,
  ReportsScreen,
} from "#screens";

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
    name: "OrganisationAssessments",
    path: "/organisation/assessments",
    component: OrganisationAssessmentsScreen,
    titleKey: "administration:assessments.title",
    audiences: ["admin"],
    isAvailable: (user) =>
      user.organisations.some(({ type }) => type !== "paying"),
    tab: { icon: ClipboardList },
  },
  {
    name: "Reports",
    path: "/reports",
    component: ReportsScreen,
    titleKey: "administration:reports.title",
    audiences: ["admin"],
    tab: { icon: ChartColumn },
  },
  {
    name: "AuditTrail",
    path: "/audit-trail",
    component: AuditTrailScreen,
    titleKey: "administration:auditTrail.title",
    audiences: ["admin"],
    tab: { icon: RotateCcwClock },
  },
  {
    name: "History",
    path: "/history/:entity/:entityId",
    component: HistoryScreen,
    titleKey: "administration:history.title",
    audiences: ROLES,
  },
  {
    name: "MyActivity",
    path: "/activity",
    component: MyActivityScreen,
    titleKey: "administration:myActivity.title",
    audiences: ROLES,
  },
  {
    name: "Privacy",
    path: "/privacy",
    component: PrivacyScreen,
    titleKey: "administration:privacy.title",
    audiences: [...ROLES, "waiting"],
  },
];
