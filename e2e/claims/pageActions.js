import { readFileSync } from "node:fs";

import { getButton } from "../support/locators";

export const RECEIPT_PHOTO = {
  name: "parking.png",
  mimeType: "image/png",
  buffer: readFileSync("src/assets/favicon.png"),
};

export const getMilesField = (page) =>
  page.getByRole("textbox", { name: "Miles" });

export async function attachFiles(page, files) {
  const chooserPromise = page.waitForEvent("filechooser");
  await getButton(page, "Files").click();
  await (await chooserPromise).setFiles(files);
}
