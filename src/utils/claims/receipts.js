const MAX_RECEIPT_COUNT = 10;
const MAX_SIZE_BYTES = 20 * 1024 * 1024;
const MAX_PIXEL_COUNT = 100_000_000;

function findLimitErrorCode(file, receiptCount) {
  if (receiptCount >= MAX_RECEIPT_COUNT) return "too_many_attachments";
  if (file.sizeBytes > MAX_SIZE_BYTES) return "file_too_large";
  if (file.pixelCount > MAX_PIXEL_COUNT) return "image_too_large";
  return null;
}

/** Applies the server's limits to picked `files` before they are uploaded. */
export function checkReceiptLimits(files, receiptCount) {
  const acceptedFiles = [];
  const refusals = [];
  for (const file of files) {
    const code = findLimitErrorCode(file, receiptCount + acceptedFiles.length);
    if (code) refusals.push({ file, error: { code } });
    else acceptedFiles.push(file);
  }
  return { acceptedFiles, refusals };
}

export function isImageReceipt({ mediaType }) {
  return mediaType.startsWith("image/");
}
