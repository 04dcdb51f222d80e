import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { getFormHtml } from "../api/forms";

// In points. iOS takes the margins from here, and Android from the page's CSS.
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: 45, right: 51, bottom: 51, left: 51 },
};

/**
 * Prints the server's HTML on the device.
 *
 * @returns {Promise<ArrayBuffer>}
 */
export async function createFormPdf(formId, params) {
  const { html } = await getFormHtml(formId, params);
  const { uri } = await printToFileAsync({ html, ...A4_PAGE });
  const temporaryFile = new File(uri);
  try {
    return await temporaryFile.arrayBuffer();
  } finally {
    temporaryFile.delete();
  }
}
