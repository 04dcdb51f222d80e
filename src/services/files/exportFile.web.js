// Safari reads the object URL only after the user allows the download.
const REVOKE_DELAY_MS = 60_000;

/** Saves `content` as a download of the browser. */
export async function exportFile({ fileName, mediaType, content }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
