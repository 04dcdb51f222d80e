import ClipboardList from "lucide-react-native/icons/clipboard-list";

import { AssessmentScreen, AssessmentsScreen } from "#screens";

export const assessmentsRoutes = [
  {
    name: "Assessments",
    path: "/assessments",
    component: AssessmentsScreen,
    titleKey: "assessments:title",
    audiences: ["amhp"],
    tab: { icon: ClipboardList },
  },
  {
    name: "Assessment",
    path: "/assessments/:assessmentId",
    component: AssessmentScreen,
    titleKey: "assessments:detail.title",
    audiences: ["amhp", "admin"],
  },
];
