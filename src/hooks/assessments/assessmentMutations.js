import { useMutation, useQueryClient } from "@tanstack/react-query";

import {
  cancelAssessment,
  completeAssessment,
  createAssessment,
  extendHoldingPower,
  recordPhoneBooking,
  requestBookings,
  takeOverAssessment,
  updateAssessment,
  updateAssessmentCompletion,
} from "#services";

import { assessmentKeys } from "./queryKeys";

/** The mutation takes `{ assessmentId, ...body }` and caches the response. */
function useAssessmentMutation(sendRequest) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ assessmentId, ...body }) => sendRequest(assessmentId, body),
    onSuccess: (assessment) => {
      queryClient.setQueryData(
        assessmentKeys.detail(assessment.id),
        assessment
      );
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: assessmentKeys.all });
    },
  });
}

/** The mutation stays pending until the assessment has its new bookings. */
function useNewBookingMutation(sendRequest) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ assessmentId, ...body }) => sendRequest(assessmentId, body),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: assessmentKeys.all }),
  });
}

export function useCreateAssessmentMutation() {
  return useAssessmentMutation((id, body) => createAssessment({ id, ...body }));
}

export function useUpdateAssessmentMutation() {
  return useAssessmentMutation(updateAssessment);
}

export function useExtendHoldingPowerMutation() {
  return useAssessmentMutation(extendHoldingPower);
}

export function useCompleteAssessmentMutation() {
  return useAssessmentMutation(completeAssessment);
}

export function useUpdateCompletionMutation() {
  return useAssessmentMutation(updateAssessmentCompletion);
}

export function useCancelAssessmentMutation() {
  return useAssessmentMutation(cancelAssessment);
}

export function useTakeOverAssessmentMutation() {
  return useAssessmentMutation(takeOverAssessment);
}

export function useRequestBookingsMutation() {
  return useNewBookingMutation(requestBookings);
}

export function useRecordPhoneBookingMutation() {
  return useNewBookingMutation(recordPhoneBooking);
}
