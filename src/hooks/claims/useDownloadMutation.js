import { useMutation } from "@tanstack/react-query";

import { CLAIM_EXPORT_URL, downloadFile } from "#services";
import { toDateString } from "#utils";

/**
 * Saves (website) or shares (phone) an authenticated download. The variables
 * are `{url, params?, fileName, mediaType?}`; the default type is CSV.
 */
export function useDownloadMutation(options) {
  return useMutation({ mutationFn: downloadFile, ...options });
}

/** The variables are the filters of the list of claims. */
export function useExportClaimsMutation(options) {
  return useMutation({
    mutationFn: (params) =>
      downloadFile({
        url: CLAIM_EXPORT_URL,
        params,
        fileName: `claims-${toDateString()}.csv`,
      }),
    ...options,
  });
}
