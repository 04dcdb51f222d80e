const listeners = new Set();
let isConnected = true;

export const netInfo = {
  configure() {},
  refresh: jest.fn(),

  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },

  setIsConnected(value) {
    isConnected = value;
    listeners.forEach((listener) => listener({ isConnected }));
  },

  reset() {
    listeners.clear();
    isConnected = true;
  },
};
