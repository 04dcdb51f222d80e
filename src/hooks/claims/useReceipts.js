import { useMutation, useQuery } from "@tanstack/react-query";

import {
  downloadFile,
  fetchDataUrl,
  getReceiptUrl,
  pickFiles,
} from "#services";
import { isImageReceipt, MINUTE_MS } from "#utils";

import { useServices } from "../shell";

/** The address of a photo that is picked, queued or on the server. */
export function useReceiptImageQuery(claimId, receipt) {
  const { storedFiles } = useServices();

  function getImageUri() {
    if (receipt.uri) return receipt.uri;
    if (receipt.outboxItemId) return storedFiles.getUri(receipt);
    return fetchDataUrl(getReceiptUrl(claimId, receipt.id));
  }

  return useQuery({
    queryKey: ["receipts", receipt.id, receipt.uri ?? receipt.outboxItemId],
    queryFn: getImageUri,
    enabled: isImageReceipt(receipt),
    // A receipt never changes, and each read of it is audited.
    staleTime: "static",
    gcTime: MINUTE_MS,
  });
}

export function useDownloadReceiptMutation(claimId) {
  return useMutation({
    mutationFn: ({ id, fileName, mediaType }) =>
      downloadFile({ url: getReceiptUrl(claimId, id), fileName, mediaType }),
  });
}

/** The variable is the source: "camera", "library" or "files". */
export function usePickFilesMutation(onPicked) {
  return useMutation({
    mutationFn: pickFiles,
    onSuccess: (files) => onPicked(files),
  });
}
