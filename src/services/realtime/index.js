import { io } from "socket.io-client";

import { createBackoffTimer } from "../concurrency";

export function createSocket(origin) {
  return io(origin, {
    transports: ["websocket"],
    autoConnect: false,
    reconnectionDelayMax: 30_000,
  });
}

/**
 * Keeps `socket` authenticated and connected. Socket.IO retries a lost
 * connection by itself, but not one that the server refused or closed.
 */
export function createRealtime({ socket, session, connectivity }) {
  const reconnectTimer = createBackoffTimer(() => socket.connect());
  let accessToken = null;
  let isTokenRefused = false;

  socket.auth = async (sendCredentials) => {
    try {
      accessToken = await (isTokenRefused && accessToken
        ? session.replaceToken(accessToken)
        : session.getAccessToken());
    } catch {
      // The server refuses a missing token, which schedules the next attempt.
      accessToken = null;
    }
    isTokenRefused = false;
    sendCredentials({ token: accessToken });
  };

  function subscribe(eventName, listener) {
    socket.on(eventName, listener);
    return () => void socket.off(eventName, listener);
  }

  function scheduleReconnect() {
    if (!socket.active) reconnectTimer.schedule();
  }

  function handleConnectError(error) {
    isTokenRefused = error.message === "invalid_token";
    scheduleReconnect();
  }

  function handleConnectivityChange({ isOffline }, previousState) {
    // Restarting skips the rest of Socket.IO's backoff delay.
    if (previousState.isOffline && !isOffline) socket.disconnect().connect();
  }

  return {
    /** Calls `listener(payload)` for an event. Returns the unsubscribe function. */
    subscribe,

    /** Calls `listener(eventName, payload)` for every event of the server. */
    subscribeToAll(listener) {
      socket.onAny(listener);
      return () => void socket.offAny(listener);
    },

    /** Connects as the signed-in user. Returns the function that disconnects. */
    connect() {
      const subscriptions = [
        subscribe("connect", reconnectTimer.reset),
        subscribe("connect_error", handleConnectError),
        subscribe("disconnect", scheduleReconnect),
        connectivity.subscribe(handleConnectivityChange),
      ];
      isTokenRefused = false;
      socket.connect();
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        reconnectTimer.reset();
        socket.disconnect();
      };
    },
  };
}
