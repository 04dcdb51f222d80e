import { getApps } from "@react-native-firebase/app";
import {
  getCrashlytics,
  recordError,
  setUserId,
} from "@react-native-firebase/crashlytics";

import { redactError } from "./redactError";
import { createServerReporter } from "./serverReporter";

/**
 * @typedef {object} CrashReporter
 * @property {(userId: string | null) => unknown} setUserId
 * @property {(error: unknown) => unknown} recordError
 */

/** The global handler that Crashlytics installs would send each error's message. */
function redactUncaughtErrors() {
  const handleError = globalThis.ErrorUtils.getGlobalHandler();
  globalThis.ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleError(redactError(error), isFatal)
  );
}

/**
 * Reports to Crashlytics, or to the server in a build without Firebase.
 *
 * @returns {CrashReporter}
 */
export function createCrashReporter() {
  if (getApps().length === 0) return createServerReporter();

  const crashlytics = getCrashlytics();
  if (crashlytics.isCrashlyticsCollectionEnabled) redactUncaughtErrors();
  return {
    setUserId: (userId) => setUserId(crashlytics, userId ?? ""),
    recordError: (error) => recordError(crashlytics, redactError(error)),
  };
}
