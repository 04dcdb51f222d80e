const values = new Map();

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void values.delete(key)),
  reset: () => values.clear(),
};
