import { createStore } from "zustand";

import { createFakeSocket } from "../../../dev/fakes/fakeSocket";
import { createRealtime } from ".";

async function connectRealtime() {
  const socket = createFakeSocket();
  const connectivity = createStore(() => ({ isOffline: false }));
  const session = {
    getAccessToken: async () => "current",
    replaceToken: async () => "refreshed",
  };
  const disconnect = createRealtime({
    socket,
    session,
    connectivity,
  }).connect();
  await jest.advanceTimersByTimeAsync(0);
  return { socket, connectivity, disconnect };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("reconnects after the server closes the socket", async () => {
  const { socket } = await connectRealtime();

  socket.closeFromServer();
  await jest.advanceTimersByTimeAsync(1000);

  expect(socket.handshakes).toEqual([
    { token: "current" },
    { token: "current" },
  ]);
});

test("refreshes a token that the server refused", async () => {
  const { socket } = await connectRealtime();

  socket.refuseConnection("invalid_token");
  await jest.advanceTimersByTimeAsync(1000);

  expect(socket.handshakes.at(-1)).toEqual({ token: "refreshed" });
});

test.each([
  [1999, 2],
  [2000, 3],
])(
  "%i ms after a second refusal, has made %i attempts",
  async (elapsedMs, expectedCount) => {
    const { socket } = await connectRealtime();
    socket.refuseConnection("invalid_token");
    await jest.advanceTimersByTimeAsync(1000);

    socket.refuseConnection("invalid_token");
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(socket.handshakes).toHaveLength(expectedCount);
  }
);

test("reconnects at once when the device is online again", async () => {
  const { socket, connectivity } = await connectRealtime();
  connectivity.setState({ isOffline: true });

  connectivity.setState({ isOffline: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.handshakes).toHaveLength(2);
});

test("cancels a scheduled attempt on disconnect", async () => {
  const { socket, disconnect } = await connectRealtime();
  socket.closeFromServer();

  disconnect();
  await jest.runAllTimersAsync();

  expect(socket.handshakes).toHaveLength(1);
});
