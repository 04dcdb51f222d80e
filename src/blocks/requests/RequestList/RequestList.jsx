import { useNavigation } from "@react-navigation/native";
import Inbox from "lucide-react-native/icons/inbox";
import { useTranslation } from "react-i18next";

import {
  BookingSummaryCard,
  Button,
  EmptyState,
  IconCircle,
  ListCard,
  ListRow,
  PagedList,
  QueryView,
  SectionHeader,
} from "#components";
import {
  useEarlierBookingsQuery,
  useNow,
  usePendingBookingsQuery,
  useUpcomingBookingsQuery,
} from "#hooks";
import { getPageItems } from "#utils";

import { RequestCard } from "../RequestCard";

/** A doctor's unanswered requests, then their upcoming and earlier bookings. */
export function RequestList({ selectedId, onSelect }) {
  const { t } = useTranslation("requests");
  const navigation = useNavigation();
  const now = useNow();
  const pendingQuery = usePendingBookingsQuery();
  const upcomingQuery = useUpcomingBookingsQuery();
  const earlierQuery = useEarlierBookingsQuery();
  const refetch = () =>
    Promise.all(
      [pendingQuery, upcomingQuery, earlierQuery].map((query) =>
        query.refetch()
      )
    );

  const unloadedQuery = [pendingQuery, upcomingQuery].find(({ data }) => !data);
  if (unloadedQuery) return <QueryView query={{ ...unloadedQuery, refetch }} />;

  const pending = pendingQuery.data;
  const upcoming = upcomingQuery.data;
  const earlier = getPageItems(earlierQuery.data);
  const hasBookings = pending.length + upcoming.length + earlier.length > 0;
  const getCardProps = (booking) => ({
    booking,
    now,
    isSelected: booking.id === selectedId,
    onPress: () => onSelect(booking.id),
  });

  const header = (
    <>
      {pending.map((booking) => (
        <RequestCard
          key={booking.id}
          booking={booking}
          now={now}
          onAccepted={() => onSelect(booking.id)}
        />
      ))}
      {pending.length === 0 && (
        <ListCard>
          <ListRow
            leading={<IconCircle icon={Inbox} />}
            title={t("list.noPendingTitle")}
            subtitle={t("list.noPendingDescription")}
          />
        </ListCard>
      )}
      {upcoming.length > 0 && <SectionHeader title={t("list.upcoming")} />}
      {upcoming.map((booking) => (
        <BookingSummaryCard key={booking.id} {...getCardProps(booking)} />
      ))}
      {earlier.length > 0 && <SectionHeader title={t("list.earlier")} />}
    </>
  );

  return (
    <PagedList
      query={{ ...earlierQuery, refetch }}
      header={hasBookings && header}
      renderItem={(booking) => (
        <BookingSummaryCard {...getCardProps(booking)} />
      )}
      empty={
        !hasBookings && (
          <EmptyState
            icon={Inbox}
            title={t("list.emptyTitle")}
            description={t("list.emptyDescription")}
          >
            <Button
              label={t("list.openDiary")}
              onPress={() => navigation.navigate("Diary")}
            />
          </EmptyState>
        )
      }
    />
  );
}
