import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import Share from "react-native-share";
import uuid from "react-native-uuid";

// On Android, Share.open resolves before the chosen app has read the file.
const ANDROID_DELETE_DELAY_MS = 60_000;

function deleteDirectory(directory) {
  if (directory.exists) directory.delete();
}

/**
 * Opens the share sheet with a temporary copy of `content`, then deletes it.
 *
 * @param {{fileName: string, mediaType: string, content: ArrayBuffer}} file
 */
export async function exportFile({ fileName, mediaType, content }) {
  const exportsDirectory = new Directory(Paths.cache, "exports");
  // Removes a copy that remains if the app was closed while sharing.
  deleteDirectory(exportsDirectory);
  const directory = new Directory(exportsDirectory, uuid.v4());
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, fileName);
    await file.write(new Uint8Array(content));
    await Share.open({ url: file.uri, type: mediaType, failOnCancel: false });
  } finally {
    if (Platform.OS === "android") {
      setTimeout(() => deleteDirectory(directory), ANDROID_DELETE_DELAY_MS);
    } else {
      deleteDirectory(directory);
    }
  }
}
