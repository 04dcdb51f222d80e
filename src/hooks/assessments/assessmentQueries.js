import { useInfiniteQuery, useQueries, useQuery } from "@tanstack/react-query";

import { getAssessment, listAssessments, listTeamAssessments } from "#services";
import { getPageItems, isAssessmentOpen, pagedQueryOptions } from "#utils";

import {
  ASSESSMENT_EVENTS,
  assessmentKeys,
  PERSISTED_QUERY_META,
} from "./queryKeys";

function createAssessmentQueryOptions(assessmentId) {
  return {
    queryKey: assessmentKeys.detail(assessmentId),
    queryFn: () => getAssessment(assessmentId),
    enabled: Boolean(assessmentId),
    meta: PERSISTED_QUERY_META,
  };
}

export function useAssessmentQuery(assessmentId) {
  return useQuery(createAssessmentQueryOptions(assessmentId));
}

/** @param {{status?: string, search?: string}} [filters] */
export function useAssessmentsQuery(filters = {}) {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: assessmentKeys.list(filters),
    queryFn: ({ pageParam }) =>
      listAssessments({ ...filters, cursor: pageParam }),
    meta: filters.search
      ? { invalidatedBy: ASSESSMENT_EVENTS }
      : PERSISTED_QUERY_META,
  });
}

export function useTeamAssessmentsQuery() {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: assessmentKeys.team,
    queryFn: ({ pageParam }) => listTeamAssessments({ cursor: pageParam }),
    // Changes to a colleague's assessment send no event to this user.
    staleTime: 0,
    meta: { invalidatedBy: ASSESSMENT_EVENTS },
  });
}

/** Keeps each open assessment cached, with its phone numbers, for offline use. */
export function useOpenAssessmentsPrefetch() {
  const assessments = getPageItems(useAssessmentsQuery().data);
  useQueries({
    queries: assessments
      .filter(isAssessmentOpen)
      .map(({ id }) => createAssessmentQueryOptions(id)),
  });
}
