import { useEffect } from "react";

import { useServices, useSession } from "../shell";

/** Returns the crash reporter, and keeps its user id current. */
export function useCrashReporter() {
  const { crashReporter } = useServices();
  const { userId } = useSession();

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  return crashReporter;
}
