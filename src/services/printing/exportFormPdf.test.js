import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { getFormHtml } from "../api/forms";
import { exportFile } from "../files";
import { exportFormPdf } from "./exportFormPdf";

jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("../api/forms", () => ({ getFormHtml: jest.fn() }));
jest.mock("../files", () => ({ exportFile: jest.fn() }));

const REQUEST = {
  formId: "form-1",
  fileName: "form-A2.pdf",
  includeRecommendations: true,
};
const CONTENT = new ArrayBuffer(8);

function mockPrintedFile() {
  const file = { arrayBuffer: jest.fn(async () => CONTENT), delete: jest.fn() };
  getFormHtml.mockResolvedValue({ html: "<p>Form</p>" });
  printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/1.pdf" });
  File.mockImplementation(() => file);
  return file;
}

test("prints the server's HTML on A4 and shares the result", async () => {
  mockPrintedFile();

  await exportFormPdf(REQUEST);

  expect(getFormHtml).toHaveBeenCalledWith("form-1", {
    includeRecommendations: true,
  });
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p>Form</p>", width: 595, height: 842 })
  );
  expect(exportFile).toHaveBeenCalledWith({
    fileName: "form-A2.pdf",
    mediaType: "application/pdf",
    content: CONTENT,
  });
});

test("deletes the printed file", async () => {
  const file = mockPrintedFile();

  await exportFormPdf(REQUEST);

  expect(File).toHaveBeenCalledWith("file:///cache/Print/1.pdf");
  expect(file.delete).toHaveBeenCalled();
});

test("deletes the printed file when it cannot be read", async () => {
  const file = mockPrintedFile();
  file.arrayBuffer.mockRejectedValue(new Error("read failed"));

  await expect(exportFormPdf(REQUEST)).rejects.toThrow("read failed");

  expect(file.delete).toHaveBeenCalled();
});
