import CalendarDays from "lucide-react-native/icons/calendar-days";

import { DiaryScreen } from "#screens";

export const diaryRoutes = [
  {
    name: "Diary",
    path: "/diary",
    component: DiaryScreen,
    titleKey: "diary:title",
    audiences: ["doctor"],
    tab: { icon: CalendarDays },
  },
];
