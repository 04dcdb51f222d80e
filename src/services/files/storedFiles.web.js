import { createStore, del, get, set } from "idb-keyval";

import { readDataUrl } from "./readDataUrl";

const store = createStore("tercet", "uploads");

async function getBlob({ id }) {
  const blob = await get(id, store);
  if (!blob) throw new Error(`stored file ${id} was not found`);
  return blob;
}

/** The files that wait in the outbox, as blobs in IndexedDB. */
export const storedFiles = {
  async saveFile(file, sourceUri) {
    const response = await fetch(sourceUri);
    await set(file.id, await response.blob(), store);
    return file;
  },

  async getUri(file) {
    return readDataUrl(await getBlob(file));
  },

  async createFormData(file) {
    const formData = new FormData();
    formData.append("id", file.id);
    formData.append("file", await getBlob(file), file.fileName);
    return formData;
  },

  deleteFile(file) {
    return del(file.id, store);
  },
};
