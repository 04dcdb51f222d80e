import AsyncStorage from "@react-native-async-storage/async-storage";
import { AxiosError } from "axios";

import {
  createId,
  createTestServer,
  createTokens,
  setIsOffline,
} from "#testing";

import { apiClient } from "./api/client";
import { createServices } from "./createServices";

const INVALID_TOKEN = { status: 401, code: "invalid_token" };
const NO_RESPONSE = { status: 0 };

async function startSession() {
  const server = createTestServer();
  const { session } = createServices(server);
  const tokens = createTokens(server.user.id);
  await session.start(tokens);
  return { server, session, tokens };
}

function advanceClock(minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
}

const getHeaderValues = (server, operationId, name) =>
  server.getCalls(operationId).map(({ headers }) => headers[name]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("errors", () => {
  test("converts a problem to an ApiError", async () => {
    const { server } = await startSession();
    const errors = [{ field: "name", code: "too_long" }];
    server.setError("getCurrentUser", {
      status: 422,
      code: "invalid",
      errors,
      params: { limit: 5 },
    });

    await expect(apiClient.get("/me")).rejects.toMatchObject({
      name: "ApiError",
      status: 422,
      code: "invalid",
      fieldErrors: errors,
      params: { limit: 5 },
    });
  });

  test("rejects without sending while offline", async () => {
    const { server } = await startSession();
    await setIsOffline(true);

    await expect(apiClient.get("/me")).rejects.toMatchObject({
      code: "offline",
    });
    expect(server.getCalls("getCurrentUser")).toEqual([]);
  });

  test("times a request out after 15 seconds", async () => {
    const adapter = jest
      .fn()
      .mockRejectedValue(new AxiosError("timeout", AxiosError.ECONNABORTED));
    createServices({ ...createTestServer(), transport: { adapter } });

    await expect(apiClient.get("/me")).rejects.toMatchObject({
      code: "timeout",
    });
    expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
  });
});

describe("session", () => {
  test("restores the access token after a restart", async () => {
    const { server, tokens } = await startSession();
    createServices(server);

    await apiClient.get("/me");

    expect(getHeaderValues(server, "getCurrentUser", "Authorization")).toEqual([
      `Bearer ${tokens.accessToken}`,
    ]);
  });

  test("starts signed out when only the keychain outlived an uninstall", async () => {
    const { server } = await startSession();
    await AsyncStorage.clear();

    const { session } = createServices(server);

    expect(await session.getAccessToken()).toBeNull();
  });

  test("refreshes an expired token once for concurrent requests", async () => {
    const { server, tokens } = await startSession();
    advanceClock(15);

    await Promise.all([apiClient.get("/me"), apiClient.get("/me")]);

    expect(server.getCalls("refreshTokens")).toMatchObject([
      { body: { refreshToken: tokens.refreshToken } },
    ]);
  });

  test("retries once with a new token after a 401", async () => {
    const { server, session, tokens } = await startSession();
    server.setError("getCurrentUser", INVALID_TOKEN);

    await expect(apiClient.get("/me")).rejects.toMatchObject(INVALID_TOKEN);

    expect(getHeaderValues(server, "getCurrentUser", "Authorization")).toEqual([
      `Bearer ${tokens.accessToken}`,
      `Bearer ${await session.getAccessToken()}`,
    ]);
    expect(server.getCalls("refreshTokens")).toHaveLength(1);
  });

  test("ends when refresh is refused", async () => {
    const { server, session } = await startSession();
    server.setError("refreshTokens", INVALID_TOKEN);
    advanceClock(15);

    await expect(apiClient.get("/me")).rejects.toMatchObject(INVALID_TOKEN);

    expect(session.store.getState()).toMatchObject({
      userId: null,
      endReason: "expired",
    });
  });

  test.each([0, 403, 503])(
    "continues when refresh fails with status %i",
    async (status) => {
      const { server, session } = await startSession();
      server.setError("refreshTokens", { status });
      advanceClock(15);

      await expect(apiClient.get("/me")).rejects.toMatchObject({ status });

      expect(session.store.getState().userId).toBe(server.user.id);
    }
  );

  test("never sends a request with the token of another user", async () => {
    const { server } = await startSession();
    server.setResponse("refreshTokens", createTokens(createId()));
    advanceClock(15);

    await expect(apiClient.get("/me")).rejects.toMatchObject(INVALID_TOKEN);

    expect(server.getCalls("getCurrentUser")).toEqual([]);
  });
});

describe("a session that ends while the server is unreachable", () => {
  async function endUnrevokedSession() {
    const { server, session, tokens } = await startSession();
    server.setError("signOutUser", NO_RESPONSE);
    await session.end("signedOut");
    await jest.advanceTimersByTimeAsync(0);
    const revokedTokens = [];
    server.setResponse("signOutUser", ({ body }) => {
      revokedTokens.push(body.refreshToken);
    });
    return { server, refreshToken: tokens.refreshToken, revokedTokens };
  }

  test("stays ended after a restart", async () => {
    const { server } = await endUnrevokedSession();
    await setIsOffline(true);

    const { session } = createServices(server);

    expect(await session.getAccessToken()).toBeNull();
  });

  test.each([
    ["a reconnection", () => setIsOffline(false)],
    ["a restart", (server) => createServices(server)],
    ["the retry delay", () => jest.advanceTimersByTimeAsync(60_000)],
  ])("is revoked once after %s", async (_, triggerRevocation) => {
    const { server, refreshToken, revokedTokens } = await endUnrevokedSession();

    await triggerRevocation(server);
    await jest.advanceTimersByTimeAsync(0);

    expect(revokedTokens).toEqual([refreshToken]);
  });

  test("is revoked before the next sign-in is sent", async () => {
    const { server } = await endUnrevokedSession();
    server.setError("signOutUser", NO_RESPONSE);

    const signIn = apiClient.post("/auth/login", {
      email: "ben.carter@example.org",
      password: "a long test password",
    });

    await expect(signIn).rejects.toMatchObject({ code: "offline" });
    expect(server.getCalls("signInUser")).toEqual([]);
  });
});

describe("Idempotency-Key", () => {
  const updateName = (name) =>
    Promise.allSettled([apiClient.patch("/me/profile", { name })]);

  const countDistinctKeys = (server) =>
    new Set(getHeaderValues(server, "updateProfile", "Idempotency-Key")).size;

  test("is the same for a retry after a lost response", async () => {
    const { server } = await startSession();
    server.setError("updateProfile", NO_RESPONSE);
    await updateName("Asha Verma");

    await updateName("Asha Verma");

    const [firstKey, secondKey] = getHeaderValues(
      server,
      "updateProfile",
      "Idempotency-Key"
    );
    expect(secondKey).toMatch(firstKey);
  });

  test("is new for the same write after a success", async () => {
    const { server } = await startSession();
    await updateName("Asha Verma");

    await updateName("Asha Verma");

    expect(countDistinctKeys(server)).toBe(2);
  });

  test("is new after another write to the same record", async () => {
    const { server } = await startSession();
    server.setError("updateProfile", NO_RESPONSE);
    await updateName("Asha Verma");
    await updateName("Ben Carter");

    await updateName("Asha Verma");

    expect(countDistinctKeys(server)).toBe(3);
  });

  test("is new after the retry window", async () => {
    const { server } = await startSession();
    server.setError("updateProfile", NO_RESPONSE);
    await updateName("Asha Verma");
    advanceClock(10);

    await updateName("Asha Verma");

    expect(countDistinctKeys(server)).toBe(2);
  });
});
