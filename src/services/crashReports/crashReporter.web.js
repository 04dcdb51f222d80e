import { createServerReporter } from "./serverReporter";

/** Crashlytics has no web SDK, so the website reports to the server's log. */
export function createCrashReporter() {
  const reporter = createServerReporter();
  window.addEventListener("error", ({ error }) => {
    // Notices such as the ResizeObserver loop limit have no error.
    if (error) reporter.recordError(error);
  });
  window.addEventListener("unhandledrejection", ({ reason }) =>
    reporter.recordError(reason)
  );
  return reporter;
}
