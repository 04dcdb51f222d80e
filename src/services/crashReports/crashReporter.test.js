import { getApps } from "@react-native-firebase/app";
import {
  getCrashlytics,
  recordError,
  setUserId,
} from "@react-native-firebase/crashlytics";

import { createTestServer } from "#testing";

import { createServices } from "../createServices";
import { createCrashReporter } from "./crashReporter";

const HERMES_FRAME = "    at render (address at index.android.bundle:1:2345)";

function createSensitiveError(frame = HERMES_FRAME) {
  const message = "Jo Marsh\n    at SE5 8AZ 10:30:00";
  return Object.assign(new TypeError(message), {
    stack: `TypeError: ${message}\n${frame}`,
    response: { patientName: "Jo Marsh" },
  });
}

describe("with Firebase", () => {
  const crashlytics = { isCrashlyticsCollectionEnabled: true };
  const handleUncaughtError = jest.fn();

  beforeEach(() => {
    getApps.mockReturnValue([{}]);
    getCrashlytics.mockReturnValue(crashlytics);
    globalThis.ErrorUtils.setGlobalHandler(handleUncaughtError);
  });

  test("records only the name and the frames of an error", () => {
    createCrashReporter().recordError(createSensitiveError());

    const [, { message, stack, response }] = recordError.mock.lastCall;
    expect({ message, stack, response }).toEqual({
      message: "TypeError",
      stack: `TypeError\n${HERMES_FRAME}`,
    });
  });

  test("records nothing of a thrown value that is not an Error", () => {
    createCrashReporter().recordError({ name: "Marsh" });

    expect(recordError.mock.lastCall[1].stack).toBe("Error");
  });

  test("redacts an uncaught error", () => {
    createCrashReporter();

    globalThis.ErrorUtils.reportFatalError(createSensitiveError());

    expect(handleUncaughtError).toHaveBeenCalledWith(
      expect.objectContaining({ message: "TypeError" }),
      true
    );
  });

  test("clears the user id with an empty string", () => {
    createCrashReporter().setUserId(null);

    expect(setUserId).toHaveBeenCalledWith(crashlytics, "");
  });
});

describe("without Firebase", () => {
  async function createSignedInReporter(server) {
    getApps.mockReturnValue([]);
    createServices(server);
    const reporter = createCrashReporter();
    await reporter.setUserId(server.user.id);
    return reporter;
  }

  test.each([
    [HERMES_FRAME, "index.android.bundle:1:2345"],
    ["    at r (https://example.org/js/index-1f.js:7:89)", "index-1f.js:7:89"],
    [
      "r@https://example.org/index.bundle?platform=web:7:89",
      "index.bundle:7:89",
    ],
  ])("sends the server the position of %s", async (frame, expectedPosition) => {
    const server = createTestServer();
    const reporter = await createSignedInReporter(server);

    await reporter.recordError(createSensitiveError(frame));

    expect(server.getCalls("createCrashReport")).toMatchObject([
      { body: { errorName: "TypeError", frames: [expectedPosition] } },
    ]);
  });

  test("sends an undelivered report once more after a restart", async () => {
    const server = createTestServer();
    server.setError("createCrashReport", { status: 0 });
    const reporter = await createSignedInReporter(server);
    await reporter.recordError(createSensitiveError());
    server.resetResponse("createCrashReport");

    await createSignedInReporter(server);

    expect(server.getCalls("createCrashReport")).toHaveLength(2);
  });
});
