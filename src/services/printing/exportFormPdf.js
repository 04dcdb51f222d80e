import { exportFile } from "../files";
import { createFormPdf } from "./createFormPdf";

/** Shares (phone) or saves (website) a form, optionally with those it cites. */
export async function exportFormPdf({
  formId,
  fileName,
  includeRecommendations,
}) {
  const content = await createFormPdf(formId, { includeRecommendations });
  await exportFile({ fileName, mediaType: "application/pdf", content });
}
