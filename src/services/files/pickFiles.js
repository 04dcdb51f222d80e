import { getDocumentAsync } from "expo-document-picker";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import uuid from "react-native-uuid";

/**
 * @typedef {object} FileDescriptor
 * @property {string} id
 * @property {string} fileName
 * @property {string} mediaType
 * @property {number} [sizeBytes]
 *
 * @typedef {FileDescriptor & {uri: string, pixelCount: number}} PickedFile
 */

const IMAGE_OPTIONS = { mediaTypes: ["images"], quality: 0.8 };

async function launchCamera() {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) {
    throw Object.assign(new Error("camera permission was not granted"), {
      code: "camera_permission_denied",
    });
  }
  return launchCameraAsync(IMAGE_OPTIONS);
}

const PICKER_BY_SOURCE = {
  camera: launchCamera,
  library: () =>
    launchImageLibraryAsync({
      ...IMAGE_OPTIONS,
      allowsMultipleSelection: true,
    }),
  // Any type is offered, because the server identifies a file by its content.
  files: () => getDocumentAsync({ multiple: true, base64: false }),
};

/**
 * Resolves with the files that the user picks, or none if they cancel.
 *
 * @param {keyof typeof PICKER_BY_SOURCE} source
 * @returns {Promise<PickedFile[]>}
 */
export async function pickFiles(source) {
  const { assets } = await PICKER_BY_SOURCE[source]();
  return (assets ?? []).map((asset) => ({
    id: uuid.v4(),
    uri: asset.uri,
    fileName: asset.name ?? asset.fileName ?? "receipt.jpg",
    mediaType: asset.mimeType || "application/octet-stream",
    sizeBytes: asset.size ?? asset.fileSize,
    pixelCount: (asset.width ?? 0) * (asset.height ?? 0),
  }));
}
