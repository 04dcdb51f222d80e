const ANY_EVENT = Symbol("any event");

/** A Socket.IO client whose server side a test controls. */
export function createFakeSocket() {
  let subscriptions = [];

  const notifyListeners = (eventName, ...args) =>
    subscriptions
      .filter((subscription) => subscription.eventName === eventName)
      .forEach(({ listener }) => listener(...args));

  const socket = {
    active: false,
    /** The `auth` value of each connection attempt. */
    handshakes: [],

    on: (eventName, listener) => subscriptions.push({ eventName, listener }),
    off(eventName, listener) {
      subscriptions = subscriptions.filter(
        (other) => other.eventName !== eventName || other.listener !== listener
      );
    },
    onAny: (listener) => socket.on(ANY_EVENT, listener),
    offAny: (listener) => socket.off(ANY_EVENT, listener),

    connect() {
      socket.active = true;
      socket.auth((credentials) => socket.handshakes.push(credentials));
      return socket;
    },
    disconnect() {
      socket.active = false;
      return socket;
    },

    acceptConnection: () => notifyListeners("connect"),
    refuseConnection(code) {
      socket.active = false;
      notifyListeners("connect_error", new Error(code));
    },
    closeFromServer() {
      socket.active = false;
      notifyListeners("disconnect", "io server disconnect");
    },
    receiveEvent(eventName, payload) {
      notifyListeners(ANY_EVENT, eventName, payload);
      notifyListeners(eventName, payload);
    },
  };
  return socket;
}
