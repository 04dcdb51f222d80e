import { apiClient } from "../api/client";
import { exportFile } from "./exportFile";
import { readDataUrl } from "./readDataUrl";

const DOWNLOAD_TIMEOUT_MS = 120_000;

/**
 * Fetches `url`, then saves it (website) or shares it (phone).
 *
 * @param {{url: string, params?: object, fileName: string, mediaType?: string}} download
 */
export async function downloadFile({
  url,
  params,
  fileName,
  mediaType = "text/csv",
}) {
  const content = await apiClient.get(url, {
    params,
    responseType: "arraybuffer",
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await exportFile({ fileName, mediaType, content });
}

export async function fetchDataUrl(url) {
  const blob = await apiClient.get(url, {
    responseType: "blob",
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return readDataUrl(blob);
}
