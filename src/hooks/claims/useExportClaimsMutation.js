import { useMutation } from "@tanstack/react-query";

import { CLAIM_EXPORT_URL, downloadFile } from "#services";
import { toDateString } from "#utils";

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
