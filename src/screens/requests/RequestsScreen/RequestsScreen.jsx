import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";

import { BookingDetail, RequestList } from "#blocks";
import {
  AssessmentPaneFrame,
  EmptyState,
  Screen,
  SplitView,
} from "#components";
import { useIsWideLayout } from "#styles";

const LIST_WIDTH = 400;

export function RequestsScreen({ navigation, route }) {
  const { t } = useTranslation("requests");
  const isWideLayout = useIsWideLayout();
  const selectedId = isWideLayout && route.params?.bookingId;

  function openBooking(bookingId) {
    if (isWideLayout) navigation.setParams({ bookingId });
    else navigation.navigate("Booking", { bookingId });
  }

  const list = <RequestList selectedId={selectedId} onSelect={openBooking} />;
  const detail = selectedId ? (
    <BookingDetail
      key={selectedId}
      bookingId={selectedId}
      frame={AssessmentPaneFrame}
    />
  ) : (
    <EmptyState
      icon={CalendarCheck}
      tone="neutral"
      title={t("list.noSelection")}
    />
  );

  return (
    <Screen title={t("title")} width="wide" isScrollable={false}>
      {isWideLayout ? (
        <SplitView list={list} detail={detail} listWidth={LIST_WIDTH} />
      ) : (
        list
      )}
    </Screen>
  );
}
