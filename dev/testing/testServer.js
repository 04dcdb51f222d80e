import { act } from "@testing-library/react-native";
import uuid from "react-native-uuid";

import { createFakeSocket } from "../fakes/fakeSocket";
import { createInMemoryServer } from "../server";

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

export function createId() {
  return uuid.v4();
}

/** Returns a token response whose access token is an unsigned JWT. */
export function createTokens(userId) {
  const claims = {
    sub: userId,
    jti: createId(),
    iat: 0,
    exp: ACCESS_TOKEN_LIFETIME_SECONDS,
  };
  const payload = Buffer.from(JSON.stringify(claims)).toString("base64url");
  return { accessToken: `e30.${payload}.`, refreshToken: createId() };
}

function createUser(fields) {
  const {
    formsEnabled = true,
    organisations = [
      {
        id: createId(),
        name: "Riverside Partnership",
        type: "both",
        formsEnabled,
      },
    ],
  } = fields;
  return {
    id: createId(),
    role: "doctor",
    status: "verified",
    name: "Priya Nair",
    email: "priya.nair@example.org",
    phones: ["+447700900123"],
    formsEnabled,
    organisations,
    orgIds: organisations.map(({ id }) => id),
    ...fields,
  };
}

/**
 * Creates an in-memory server with one account.
 *
 * @param {{user?: object | null}} [options] `user` overrides fields of `GET /me`.
 *   With null, the app starts signed out, and any login opens the account.
 */
export function createTestServer({ user: userFields = {} } = {}) {
  const server = createInMemoryServer();
  const socket = createFakeSocket();
  const user = server.setRecord("/me", createUser(userFields ?? {}));
  // Actions below /auth respond with this record.
  server.setRecord("/auth", createTokens(user.id));

  return {
    ...server,
    socket,
    user,
    isSignedIn: userFields !== null,
    emitEvent: (eventName, payload = {}) =>
      act(async () => socket.receiveEvent(eventName, payload)),
  };
}
