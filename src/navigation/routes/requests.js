import Inbox from "lucide-react-native/icons/inbox";

import { usePendingBookingCount } from "#hooks";
import { BookingScreen, RequestsScreen } from "#screens";

export const requestsRoutes = [
  {
    name: "Requests",
    path: "/requests",
    component: RequestsScreen,
    titleKey: "requests:title",
    audiences: ["doctor"],
    tab: { icon: Inbox, useBadgeCount: usePendingBookingCount },
  },
  {
    name: "Booking",
    path: "/requests/:bookingId",
    component: BookingScreen,
    titleKey: "requests:booking.title",
    audiences: ["doctor"],
  },
];
