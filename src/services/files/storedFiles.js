import { Directory, File, Paths } from "expo-file-system";

// The path is derived on each use, because iOS moves it when the app updates.
function getDirectory() {
  return new Directory(Paths.document, "uploads");
}

function getFile({ id }) {
  return new File(getDirectory(), id);
}

/** The local copies of files that wait in the outbox, by FileDescriptor. */
export const storedFiles = {
  /** @param {import("./pickFiles").PickedFile} file */
  async saveFile(file) {
    getDirectory().create({ idempotent: true });
    await new File(file.uri).move(getFile(file));
  },

  async getUri(file) {
    return getFile(file).uri;
  },

  async createFormData(file) {
    const { exists, uri } = getFile(file);
    if (!exists) throw new Error(`stored file ${file.id} was not found`);
    const formData = new FormData();
    formData.append("id", file.id);
    formData.append("file", { uri, name: file.fileName, type: file.mediaType });
    return formData;
  },

  async deleteFile(file) {
    getFile(file).delete();
  },
};
