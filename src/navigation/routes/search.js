import Search from "lucide-react-native/icons/search";

import { DoctorDirectoryScreen, DoctorScreen, SearchScreen } from "#screens";

export const searchRoutes = [
  {
    name: "Search",
    path: "/search",
    component: SearchScreen,
    titleKey: "search:title",
    audiences: ["amhp"],
    tab: { icon: Search, labelKey: "search:tab" },
  },
  {
    name: "DoctorDirectory",
    path: "/doctors",
    component: DoctorDirectoryScreen,
    titleKey: "search:directory.title",
    audiences: ["amhp"],
  },
  {
    name: "Doctor",
    path: "/doctors/:doctorId",
    component: DoctorScreen,
    titleKey: "search:doctor.title",
    audiences: ["amhp"],
  },
];
