import { getForm } from "#services";
import { MINUTE_MS } from "#utils";

export const formKeys = {
  templates: ["formTemplates"],
  all: ["forms"],
  lists: ["forms", "list"],
  list: (assessmentId) => ["forms", "list", { assessmentId }],
  detail: (formId) => ["forms", "detail", formId],
  hospitals: (formId) => ["forms", "hospitals", formId],
  preview: ({ id, contentHash, status }) => [
    "formPreview",
    id,
    contentHash,
    status,
  ],
};

// No form query sets `persistence`, so none is written to the device's storage.
export const FORM_QUERY_META = {
  invalidatedBy: [
    "form:shared",
    "form:signed",
    "form:changed",
    "assessment:changed",
  ],
};

export function createFormQueryOptions(formId) {
  return {
    queryKey: formKeys.detail(formId),
    queryFn: () => getForm(formId),
    gcTime: 30 * MINUTE_MS,
    meta: FORM_QUERY_META,
  };
}

/** Caches the response of a write, unless it is a replay of an older one. */
export function cacheForm(queryClient, form) {
  queryClient.setQueryData(formKeys.detail(form.id), (cachedForm) =>
    cachedForm?.version > form.version ? cachedForm : form
  );
}
