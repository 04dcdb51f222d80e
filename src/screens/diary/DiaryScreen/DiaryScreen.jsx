import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  AvailableNowCard,
  DiaryCalendar,
  DiaryDay,
  EndingSeriesList,
  LeaveCard,
  SlotCorrection,
} from "#blocks";
import { Column, QueryView, Row, Screen } from "#components";
import { useDiaryEntriesQuery, useNow } from "#hooks";
import { useIsWideLayout } from "#styles";
import { MINUTE_MS, toDateString } from "#utils";

export function DiaryScreen({ navigation, route }) {
  const { t } = useTranslation("diary");
  const isWideLayout = useIsWideLayout();
  const today = toDateString(useNow(MINUTE_MS));
  const [date = today, setDate] = useState();
  const [period, setPeriod] = useState("week");
  const query = useDiaryEntriesQuery(date);
  const failedSlotId = route.params?.failedSlotId;

  const calendar = (
    <QueryView query={query}>
      {(entries) => (
        <DiaryCalendar
          entries={entries}
          period={period}
          selectedDate={date}
          onSelectPeriod={setPeriod}
          onSelectDate={setDate}
        />
      )}
    </QueryView>
  );

  return (
    <Screen title={t("title")} width="wide" onRefresh={query.refetch}>
      <Row gap="lg" align="flex-start">
        {isWideLayout && <Column isFlexible>{calendar}</Column>}
        <Column
          isFlexible={!isWideLayout}
          style={isWideLayout && styles.sidePane}
        >
          <AvailableNowCard />
          <EndingSeriesList />
          {!isWideLayout && calendar}
          <DiaryDay date={date} query={query} onSelectDate={setDate} />
          <LeaveCard date={date} />
        </Column>
      </Row>
      {Boolean(failedSlotId) && (
        <SlotCorrection
          key={failedSlotId}
          slotId={failedSlotId}
          onSaved={setDate}
          onClose={() =>
            navigation.setParams({
              failedSlotId: undefined,
              outboxItemId: undefined,
            })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sidePane: { width: "34%", minWidth: 300 },
});
