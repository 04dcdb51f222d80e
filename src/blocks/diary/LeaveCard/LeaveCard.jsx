import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "#components";
import { useDisclosure } from "#hooks";
import { LeaveSheet } from "#sheets";

export function LeaveCard({ date }) {
  const { t } = useTranslation("diary");
  const sheet = useDisclosure();

  return (
    <ListCard>
      <ListRow
        icon={CalendarOff}
        title={t("leave.title")}
        onPress={sheet.open}
      />
      {sheet.isOpen && <LeaveSheet date={date} onClose={sheet.close} />}
    </ListCard>
  );
}
