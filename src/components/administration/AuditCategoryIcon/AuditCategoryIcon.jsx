import Building from "lucide-react-native/icons/building";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FilePen from "lucide-react-native/icons/file-pen";
import MessageSquare from "lucide-react-native/icons/message-square";
import ReceiptPoundSterling from "lucide-react-native/icons/receipt-pound-sterling";
import Search from "lucide-react-native/icons/search";
import UserRound from "lucide-react-native/icons/user-round";

import { IconCircle } from "../../icons/IconCircle";

const ICON_PROPS_BY_CATEGORY = {
  accounts: { icon: UserRound, tone: "neutral" },
  assessments: { icon: ClipboardList, tone: "primary" },
  claims: { icon: ReceiptPoundSterling, tone: "success" },
  forms: { icon: FilePen, tone: "warning" },
  searches: { icon: Search, tone: "accent" },
  diary: { icon: CalendarDays, tone: "accent" },
  messages: { icon: MessageSquare, tone: "primary" },
  organisation: { icon: Building, tone: "neutral" },
};

export function AuditCategoryIcon({ category, size }) {
  return <IconCircle size={size} {...ICON_PROPS_BY_CATEGORY[category]} />;
}
