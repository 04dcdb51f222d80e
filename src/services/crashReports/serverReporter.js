import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createCrashReport } from "../api/device";
import { createMutex } from "../concurrency";
import { redactError } from "./redactError";

const STORAGE_KEY = "tercet:crashReports";
const MAX_QUEUED_REPORT_COUNT = 5;
const MAX_FRAME_COUNT = 30;
const FRAME_POSITION_PATTERN = /([\w.-]{1,100})(?:\?\S*)?(:\d+:\d+)\)?$/gm;

function createReport(error) {
  const { name, stack } = redactError(error);
  return {
    errorName: name,
    frames: [...stack.matchAll(FRAME_POSITION_PATTERN)]
      .slice(0, MAX_FRAME_COUNT)
      .map(([, fileName, position]) => fileName + position),
    platform: Platform.OS,
    appVersion: Constants.expoConfig?.version,
  };
}

/** Resolves with whether the report should be sent again later. */
function sendReport(report) {
  return createCrashReport(report).then(
    () => false,
    (error) => error.isTransient
  );
}

/**
 * Reports to the server's log. A report waits on the device until a user is
 * signed in and the server answers.
 *
 * @returns {import("./crashReporter").CrashReporter}
 */
export function createServerReporter() {
  const runExclusive = createMutex("crash-reports");
  let isSignedIn = false;

  async function sendQueuedReports(newReports) {
    const storedText = (await AsyncStorage.getItem(STORAGE_KEY)) ?? "[]";
    const reports = [...JSON.parse(storedText), ...newReports].slice(
      0,
      MAX_QUEUED_REPORT_COUNT
    );
    if (reports.length === 0) return;
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(reports));
    while (isSignedIn && reports.length && !(await sendReport(reports[0]))) {
      reports.shift();
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(reports));
    }
  }

  // A rejection here would itself be reported, without end.
  const flushReports = (...newReports) =>
    Promise.allSettled([runExclusive(() => sendQueuedReports(newReports))]);

  return {
    setUserId(userId) {
      isSignedIn = userId !== null;
      return flushReports();
    },
    recordError: (error) => flushReports(createReport(error)),
  };
}
