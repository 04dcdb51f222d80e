import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import {
  getDoctor,
  listDoctorsByName,
  searchDoctors,
  suggestSearchAlternatives,
} from "#services";
import { getPageItems, pagedQueryOptions } from "#utils";

const BOOKING_EVENTS = [
  "booking:responded",
  "booking:expired",
  "booking:changed",
  "location:update",
];

const doctorKeys = {
  all: ["doctors"],
  search: (criteria) => ["doctors", "search", criteria],
  suggestions: (criteria) => ["doctors", "suggestions", criteria],
  byName: (params) => ["doctors", "byName", params],
  detail: (doctorId, params) => ["doctors", "detail", doctorId, params],
};

/** Availability changes quickly, so no result outlives its screen. */
function createQueryOptions(assessmentId) {
  return {
    gcTime: 0,
    meta: { invalidatedBy: assessmentId ? BOOKING_EVENTS : undefined },
  };
}

/** With `isEnabled` false, it only reads the results of another screen. */
export function useDoctorSearchQuery(criteria, { isEnabled }) {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    ...createQueryOptions(criteria.assessmentId),
    queryKey: doctorKeys.search(criteria),
    queryFn: ({ pageParam }) => searchDoctors(criteria, pageParam),
    enabled: isEnabled && Boolean(criteria.postcode),
    // Reports count the searches without a result, so those do not repeat.
    refetchOnWindowFocus: ({ state }) => getPageItems(state.data).length > 0,
  });
}

export function useSearchSuggestionsQuery(criteria) {
  return useQuery({
    ...createQueryOptions(criteria.assessmentId),
    queryKey: doctorKeys.suggestions(criteria),
    queryFn: () => suggestSearchAlternatives(criteria),
  });
}

export function useDoctorsByNameQuery(name, { scheduledAt, assessmentId }) {
  const params = { name, scheduledAt, assessmentId };
  return useInfiniteQuery({
    ...pagedQueryOptions,
    ...createQueryOptions(assessmentId),
    queryKey: doctorKeys.byName(params),
    queryFn: ({ pageParam }) =>
      listDoctorsByName({ ...params, cursor: pageParam }),
  });
}

export function useDoctorQuery(doctorId, { scheduledAt, assessmentId }) {
  const params = { scheduledAt, assessmentId };
  return useQuery({
    ...createQueryOptions(assessmentId),
    queryKey: doctorKeys.detail(doctorId, params),
    queryFn: () => getDoctor(doctorId, params),
  });
}

export function useInvalidateDoctors() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: doctorKeys.all });
}
