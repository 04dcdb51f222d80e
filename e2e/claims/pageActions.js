import { readFileSync } from "node:fs";

export const RECEIPT_PHOTO = {
  name: "parking.png",
  mimeType: "image/png",
  buffer: readFileSync("src/assets/favicon.png"),
};

export const getButton = (page, name) =>
  page.getByRole("button", { name, exact: true });

export const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

export const getMilesField = (page) =>
  page.getByRole("textbox", { name: "Miles" });

export async function attachFiles(page, files) {
  const chooserPromise = page.waitForEvent("filechooser");
  await getButton(page, "Files").click();
  await (await chooserPromise).setFiles(files);
}
