import { useMutation, useQueryClient } from "@tanstack/react-query";

import {
  acceptBooking,
  cancelBooking,
  confirmBooking,
  declineBooking,
} from "#services";
import { playSuccessHaptic } from "#utils";

import { assessmentKeys, bookingKeys } from "../assessments/queryKeys";

/**
 * The mutation takes `{ bookingId, ...body }`. After a success it stays pending
 * until the lists have refetched, so that a request cannot be answered twice.
 */
function useBookingMutation(sendRequest) {
  const queryClient = useQueryClient();
  const invalidateQueries = () =>
    queryClient.invalidateQueries({ queryKey: assessmentKeys.all });
  return useMutation({
    mutationFn: ({ bookingId, ...body }) => sendRequest(bookingId, body),
    onSuccess: (booking) => {
      if (booking.status === "accepted") playSuccessHaptic();
      queryClient.setQueryData(bookingKeys.detail(booking.id), booking);
      return invalidateQueries();
    },
    onError: () => {
      invalidateQueries();
    },
  });
}

export function useAcceptBookingMutation() {
  return useBookingMutation(acceptBooking);
}

export function useDeclineBookingMutation() {
  return useBookingMutation(declineBooking);
}

export function useConfirmBookingMutation() {
  return useBookingMutation(confirmBooking);
}

export function useCancelBookingMutation() {
  return useBookingMutation(cancelBooking);
}
