import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
} from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

// The path is derived on each use, because iOS moves it when the app updates.
function getDirectory() {
  return new Directory(Paths.document, "uploads");
}

function getFile({ id }) {
  return new File(getDirectory(), id);
}

/** Decrypts into memory, so that no plaintext copy is written to disk. */
async function decryptToDataUrl(file) {
  const content = await aesDecryptAsync(
    AESSealedData.fromCombined(await getFile(file).bytes()),
    await AESEncryptionKey.import(file.encryptionKey, "base64"),
    { output: "base64" }
  );
  return `data:${file.mediaType};base64,${content}`;
}

/**
 * The files that wait in the outbox, each under its own AES-256-GCM key. The key
 * is part of the outbox item, which is encrypted under the user's key.
 */
export const storedFiles = {
  /**
   * Replaces the picker's copy. Resolves with the other methods' argument.
   *
   * @param {import("./pickFiles").FileDescriptor} file
   */
  async saveFile(file, sourceUri) {
    const source = new File(sourceUri);
    const key = await AESEncryptionKey.generate();
    const sealedData = await aesEncryptAsync(await source.bytes(), key);
    getDirectory().create({ idempotent: true });
    await getFile(file).write(await sealedData.combined());
    source.delete();
    return { ...file, encryptionKey: await key.encoded("base64") };
  },

  getUri: decryptToDataUrl,

  async createFormData(file) {
    const uri = await decryptToDataUrl(file);
    const formData = new FormData();
    formData.append("id", file.id);
    formData.append("file", { uri, name: file.fileName, type: file.mediaType });
    return formData;
  },

  async deleteFile(file) {
    getFile(file).delete();
  },
};
