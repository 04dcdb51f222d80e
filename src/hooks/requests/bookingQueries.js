import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { getBooking, listBookings } from "#services";
import { getPageItems, pagedQueryOptions } from "#utils";

import { bookingKeys, PERSISTED_QUERY_META } from "../assessments/queryKeys";

const MAX_PAGE_SIZE = 200;

/** Also updates bookings that were opened before, so that they are current offline. */
async function fetchBookingPage({ client, signal }, params) {
  const page = await listBookings(params, signal);
  for (const booking of page.items) {
    client.setQueryData(
      bookingKeys.detail(booking.id),
      (cached) => cached && booking
    );
  }
  return page;
}

function useBookingListQuery(filters) {
  return useQuery({
    queryKey: bookingKeys.list(filters),
    queryFn: (context) =>
      fetchBookingPage(context, { ...filters, limit: MAX_PAGE_SIZE }),
    select: (page) => page.items,
    meta: PERSISTED_QUERY_META,
  });
}

/** The doctor's accepted bookings between the ISO instants `from` and `to`. */
export function useBookingsQuery({ from, to }) {
  return useBookingListQuery({ status: "accepted", from, to });
}

/** The requests and changes that the doctor has yet to answer. */
export function usePendingBookingsQuery() {
  return useBookingListQuery({ group: "pending" });
}

export function usePendingBookingCount() {
  return usePendingBookingsQuery().data?.length ?? 0;
}

export function useUpcomingBookingsQuery() {
  return useBookingListQuery({ group: "upcoming" });
}

export function useEarlierBookingsQuery() {
  const filters = { group: "earlier" };
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: bookingKeys.list(filters),
    queryFn: (context) =>
      fetchBookingPage(context, { ...filters, cursor: context.pageParam }),
    meta: PERSISTED_QUERY_META,
  });
}

/** Returns the most recently fetched copy of a booking from the cached lists. */
function findListedBooking(queryClient, bookingId) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: bookingKeys.lists })
    .map(({ state: { data, dataUpdatedAt } }) => ({
      booking: (data?.items ?? getPageItems(data)).find(
        ({ id }) => id === bookingId
      ),
      dataUpdatedAt,
    }))
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
    .find(({ booking }) => booking);
}

export function useBookingQuery(bookingId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: bookingKeys.detail(bookingId),
    queryFn: () => getBooking(bookingId),
    initialData: () => findListedBooking(queryClient, bookingId)?.booking,
    initialDataUpdatedAt: () =>
      findListedBooking(queryClient, bookingId)?.dataUpdatedAt,
    staleTime: 0,
    meta: PERSISTED_QUERY_META,
  });
}
