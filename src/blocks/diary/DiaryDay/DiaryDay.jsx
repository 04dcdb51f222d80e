import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  AppText,
  Banner,
  Button,
  Card,
  DiaryEntryRow,
  IconCircle,
  ListCard,
  ListRow,
  SectionHeader,
} from "#components";
import { useNow, useOutboxItems } from "#hooks";
import { CancelLeaveSheet, SlotSheet } from "#sheets";
import { radii } from "#styles";
import {
  formatWeekdayAndDate,
  getDayEntries,
  MINUTE_MS,
  toDateString,
} from "#utils";

/** The diary's entries on `date`. A slot can be added before `query` loads. */
export function DiaryDay({ date, query, onSelectDate }) {
  const { t } = useTranslation("diary");
  const navigation = useNavigation();
  const nowMs = useNow(MINUTE_MS);
  const outboxItems = useOutboxItems();
  const [sheetProps, setSheetProps] = useState(null);
  const [leaveToCancel, setLeaveToCancel] = useState(null);
  const dateText = formatWeekdayAndDate(date);

  function openEntry({ id, slot, booking, leave }) {
    if (booking) {
      navigation.navigate("Booking", { bookingId: booking.id });
      return;
    }
    const failedItem = outboxItems.find(
      ({ status, records }) =>
        status === "failed" && records.some((record) => record.id === id)
    );
    if (failedItem?.editRoute) {
      navigation.setParams(failedItem.editRoute.params);
    } else if (failedItem) {
      navigation.navigate("Outbox");
    } else if (leave) {
      setLeaveToCancel(leave);
    } else {
      setSheetProps({ slot });
    }
  }

  return (
    <>
      <SectionHeader
        title={
          date === toDateString(nowMs)
            ? t("day.todayTitle", { date: dateText })
            : dateText
        }
      >
        <Button
          isCompact
          variant="tonal"
          icon={Plus}
          label={t("slot.add")}
          onPress={() => setSheetProps({ date })}
          style={styles.addButton}
        />
      </SectionHeader>
      {query.data && (
        <EntryList
          entries={query.data}
          date={date}
          nowMs={nowMs}
          onOpen={openEntry}
        />
      )}
      {query.data && query.areBookingsMissing && (
        <Banner tone="warning" message={t("day.bookingsFailed")} />
      )}
      {leaveToCancel && (
        <CancelLeaveSheet
          leave={leaveToCancel}
          onClose={() => setLeaveToCancel(null)}
        />
      )}
      {sheetProps && (
        <SlotSheet
          {...sheetProps}
          onSaved={onSelectDate}
          onClose={() => setSheetProps(null)}
        />
      )}
    </>
  );
}

function EntryList({ entries, date, nowMs, onOpen }) {
  const { t } = useTranslation("diary");
  const dayEntries = getDayEntries(entries, date);

  if (dayEntries.length > 0) {
    return (
      <ListCard>
        {dayEntries.map((entry) => (
          <DiaryEntryRow
            key={entry.id}
            entry={entry}
            onPress={() => onOpen(entry)}
          />
        ))}
      </ListCard>
    );
  }
  const hasAvailability = entries.some(
    ({ slot, end }) => slot && Date.parse(end) > nowMs
  );
  return hasAvailability ? (
    <Card>
      <AppText color="textMuted">{t("day.empty")}</AppText>
    </Card>
  ) : (
    <ListCard>
      <ListRow
        leading={<IconCircle icon={CalendarPlus} />}
        title={t("emptyTitle")}
        subtitle={t("emptyDescription")}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  addButton: { borderRadius: radii.round },
});
