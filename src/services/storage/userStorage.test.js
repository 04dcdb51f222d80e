import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { createUserStorage } from "./userStorage";

const TEXT = "Siân O'Brien-Łukasiewicz";
const KEY_NAME = "tercet.storageKey.first";

async function createFilledStorage(userId) {
  const storage = createUserStorage(userId);
  await storage.setItem("name", TEXT);
  return storage;
}

test("reads a value after a restart", async () => {
  await createFilledStorage("first");

  expect(await createUserStorage("first").getItem("name")).toBe(TEXT);
});

test("writes only ciphertext, under a versioned key", async () => {
  await createFilledStorage("first");

  const stored = await AsyncStorage.getItem("tercet:user:first:v1:name");

  expect(stored + atob(stored)).not.toContain("Brien");
});

test("hides one user's value from another", async () => {
  await createFilledStorage("first");

  expect(await createUserStorage("second").getItem("name")).toBeNull();
});

test("reads nothing when the encryption key is lost", async () => {
  await createFilledStorage("first");
  await SecureStore.deleteItemAsync(KEY_NAME);

  expect(await createUserStorage("first").getItem("name")).toBeNull();
});

test("rejects when the key store cannot be read", async () => {
  await createFilledStorage("first");
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("locked"));

  await expect(createUserStorage("first").getItem("name")).rejects.toThrow(
    "locked"
  );
});

test("destroy deletes only that user's values and key", async () => {
  const storage = await createFilledStorage("first");
  await createFilledStorage("second");

  await storage.destroy();

  expect(await AsyncStorage.getAllKeys()).toEqual([
    "tercet:user:second:v1:name",
  ]);
  expect(await SecureStore.getItemAsync(KEY_NAME)).toBeNull();
});

test("ignores a write after destroy", async () => {
  const storage = createUserStorage("first");
  await storage.destroy();

  await storage.setItem("name", TEXT);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
