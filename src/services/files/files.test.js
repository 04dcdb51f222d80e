import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import Share from "react-native-share";

import { exportFile, pickFiles, storedFiles } from ".";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

describe("exportFile", () => {
  const csvFile = {
    fileName: "claims.csv",
    mediaType: "text/csv",
    content: Uint8Array.of(65, 66).buffer,
  };
  const getSharedFile = () => new File(Share.open.mock.lastCall[0].url);

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test("shares the content under its file name", async () => {
    let sharedText;
    Share.open.mockImplementationOnce(async ({ url }) => {
      sharedText = await new File(url).text();
    });

    await exportFile(csvFile);

    expect([getSharedFile().name, sharedText]).toEqual(["claims.csv", "AB"]);
  });

  test("deletes the copy, on Android after the receiving app can have read it", async () => {
    await exportFile(csvFile);

    expect(getSharedFile().exists).toBe(Platform.OS === "android");
    jest.runAllTimers();
    expect(getSharedFile().exists).toBe(false);
  });

  test("deletes the copy when sharing fails", async () => {
    Share.open.mockRejectedValueOnce(new Error("no share target"));

    await expect(exportFile(csvFile)).rejects.toThrow("no share target");

    jest.runAllTimers();
    expect(getSharedFile().exists).toBe(false);
  });
});

describe("pickFiles", () => {
  test("describes a camera photo that has no name", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockResolvedValue({
      assets: [
        {
          uri: "file:///1",
          mimeType: "image/jpeg",
          fileSize: 9,
          width: 4,
          height: 3,
        },
      ],
    });

    expect(await pickFiles("camera")).toMatchObject([
      { fileName: "receipt.jpg", sizeBytes: 9, pixelCount: 12 },
    ]);
  });

  test("rejects without the camera permission", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(pickFiles("camera")).rejects.toMatchObject({
      code: "camera_permission_denied",
    });
  });

  test("describes a document", async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [
        {
          uri: "file:///2",
          name: "taxi.pdf",
          mimeType: "application/pdf",
          size: 7,
        },
      ],
    });

    expect(await pickFiles("files")).toMatchObject([
      { fileName: "taxi.pdf", mediaType: "application/pdf", sizeBytes: 7 },
    ]);
  });

  test("returns no files when the user cancels", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickFiles("library")).toEqual([]);
  });
});

describe("storedFiles", () => {
  async function storePickedFile(id) {
    const source = new File(Paths.cache, `${id}.pdf`);
    await source.write("receipt");
    const file = {
      id,
      fileName: "taxi.pdf",
      mediaType: "application/pdf",
    };
    return { source, file: await storedFiles.saveFile(file, source.uri) };
  }

  test("replaces a picked file with an encrypted copy outside the cache", async () => {
    const { source } = await storePickedFile("encrypted");

    const copy = new File(Paths.document, "uploads", "encrypted");
    expect(await copy.text()).not.toContain("receipt");
    expect(source.exists).toBe(false);
  });

  test("builds a multipart body with the file's id, content, name and type", async () => {
    const { file } = await storePickedFile("sent");
    const append = jest.spyOn(FormData.prototype, "append");

    await storedFiles.createFormData(file);

    expect(append.mock.calls).toEqual([
      ["id", "sent"],
      [
        "file",
        {
          uri: `data:application/pdf;base64,${btoa("receipt")}`,
          name: "taxi.pdf",
          type: "application/pdf",
        },
      ],
    ]);
  });

  test("cannot send a deleted file", async () => {
    const { file } = await storePickedFile("deleted");

    await storedFiles.deleteFile(file);

    await expect(storedFiles.createFormData(file)).rejects.toThrow(/not exist/);
  });
});
