import { useMemo } from "react";

import { createDiaryEntries, getDatesInterval, getMonthWeeks } from "#utils";

import { useBookingsQuery } from "../requests";
import { useLeavePeriodsQuery } from "./useLeavePeriods";
import { useSlotsQuery } from "./useSlots";

/** `data` is the leave, the slots, and the bookings in the grid of `date`'s month. */
export function useDiaryEntriesQuery(date) {
  const dates = getMonthWeeks(date).flat();
  const { start, end } = getDatesInterval(dates[0], dates.at(-1));
  const { data: slots, ...slotsQuery } = useSlotsQuery(start);
  const bookingsQuery = useBookingsQuery({ from: start, to: end });
  const bookings = bookingsQuery.data;
  const { data: leavePeriods, ...leaveQuery } = useLeavePeriodsQuery();
  const data = useMemo(
    () => slots && createDiaryEntries(leavePeriods, slots, bookings ?? []),
    [leavePeriods, slots, bookings]
  );

  return {
    ...slotsQuery,
    data,
    areBookingsMissing: bookingsQuery.isError && !bookings,
    refetch: () =>
      Promise.all(
        [leaveQuery, slotsQuery, bookingsQuery].map((query) => query.refetch())
      ),
  };
}
