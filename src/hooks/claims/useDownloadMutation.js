import { useMutation } from "@tanstack/react-query";

import { downloadFile } from "#services";

/**
 * Saves (website) or shares (phone) an authenticated download. The variables
 * are `{url, params?, fileName, mediaType?}`; the default type is CSV.
 */
export function useDownloadMutation(options) {
  return useMutation({ mutationFn: downloadFile, ...options });
}
