import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import {
  getFormPreview,
  listForms,
  listFormTemplates,
  listHospitalSuggestions,
} from "#services";
import { HOUR_MS, pagedQueryOptions } from "#utils";

import { createFormQueryOptions, FORM_QUERY_META, formKeys } from "./formCache";

const selectItems = (page) => page.items;

export function useFormTemplatesQuery() {
  return useQuery({
    queryKey: formKeys.templates,
    queryFn: listFormTemplates,
    select: selectItems,
    staleTime: HOUR_MS,
  });
}

/** Lists the user's forms, or those of one assessment. */
export function useFormsQuery(assessmentId) {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: formKeys.list(assessmentId),
    queryFn: ({ pageParam }) => listForms({ assessmentId, cursor: pageParam }),
    meta: FORM_QUERY_META,
  });
}

export function useFormQuery(formId) {
  return useQuery(createFormQueryOptions(formId));
}

/** Fetches the printed wording once for each state of `form`. */
export function useFormPreviewQuery(form) {
  return useQuery({
    queryKey: formKeys.preview(form),
    queryFn: () => getFormPreview(form.id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useHospitalSuggestionsQuery(formId) {
  return useQuery({
    queryKey: formKeys.hospitals(formId),
    queryFn: () => listHospitalSuggestions(formId),
    select: selectItems,
  });
}
