import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";

import { BookingDetail, RequestList } from "#blocks";
import { ListDetailView, PaneFrame, Screen } from "#components";
import { useFirstDefinedValue, useUpcomingBookingsQuery } from "#hooks";
import { useIsWideLayout } from "#styles";

export function RequestsScreen({ navigation, route }) {
  const { t } = useTranslation("requests");
  const isWideLayout = useIsWideLayout();
  const nextBooking = useUpcomingBookingsQuery().data?.[0];
  const defaultId = useFirstDefinedValue(nextBooking?.id);
  const selectedId = isWideLayout && (route.params?.bookingId ?? defaultId);

  function openBooking(bookingId) {
    if (isWideLayout) navigation.setParams({ bookingId });
    else navigation.navigate("Booking", { bookingId });
  }

  const list = <RequestList selectedId={selectedId} onSelect={openBooking} />;

  return (
    <Screen title={t("title")} width="wide" isScrollable={false}>
      <ListDetailView
        isSplit={isWideLayout}
        list={list}
        emptyIcon={CalendarCheck}
        emptyTitle={t("list.noSelection")}
      >
        {selectedId && (
          <BookingDetail
            key={selectedId}
            bookingId={selectedId}
            frame={PaneFrame}
          />
        )}
      </ListDetailView>
    </Screen>
  );
}
