/** A PushService whose `fireMessage` raises a local notification on demand. */
export function createFakePushService() {
  const handlers = new Set();
  const service = {
    token: null,
    register(token) {
      service.token = token;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    fireMessage: (message) =>
      Promise.all([...handlers].map((handler) => handler(message))),
  };
  return service;
}
