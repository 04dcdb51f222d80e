import { checkReceiptLimits } from "./receipts";

const MEBIBYTE = 1024 * 1024;

test.each([
  [{ sizeBytes: 20 * MEBIBYTE + 1 }, "file_too_large"],
  [{ pixelCount: 100_000_001 }, "image_too_large"],
])("refuses %j with %s", (file, code) => {
  expect(checkReceiptLimits([file], 0).refusals).toEqual([
    { file, error: { code } },
  ]);
});

test("accepts files at the limits up to the tenth", () => {
  const tenth = {
    id: "tenth",
    sizeBytes: 20 * MEBIBYTE,
    pixelCount: 100_000_000,
  };
  const eleventh = { id: "eleventh" };

  expect(checkReceiptLimits([tenth, eleventh], 9)).toEqual({
    acceptedFiles: [tenth],
    refusals: [{ file: eleventh, error: { code: "too_many_attachments" } }],
  });
});
