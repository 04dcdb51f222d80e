import { ErrorBoundary } from "react-error-boundary";

import { IdleSignOut } from "#blocks";
import { Column } from "#components";
import {
  useAppLock,
  useCrashReporter,
  useCurrentUserQuery,
  useLinkState,
  useNotificationTaps,
  useSession,
} from "#hooks";
import { LaunchScreen, LockScreen, RecoveryScreen } from "#screens";

import { AudienceEffects } from "./AudienceEffects";
import { AudienceNavigator } from "./AudienceNavigator";
import { getAudience } from "./audiences";

/** Loads the signed-in user, and restarts navigation when their audience changes. */
function CurrentUserNavigator() {
  const { userId } = useSession();
  const { data: user, error, refetch } = useCurrentUserQuery();
  const audience = getAudience(user);

  if (userId && !user) return <LaunchScreen error={error} onRetry={refetch} />;
  return (
    <>
      <AudienceNavigator key={audience} user={user} />
      <AudienceEffects audience={audience} />
    </>
  );
}

export function RootNavigator() {
  const crashReporter = useCrashReporter();
  const { isLocked } = useAppLock();
  const { markLaunchUrlHandled } = useLinkState();
  useNotificationTaps();

  return (
    <>
      <Column isFlexible aria-hidden={isLocked}>
        <ErrorBoundary
          FallbackComponent={RecoveryScreen}
          onError={(error) => crashReporter.recordError(error)}
          // Recovery opens the home screen, not the link that may have crashed.
          onReset={markLaunchUrlHandled}
        >
          <CurrentUserNavigator />
        </ErrorBoundary>
      </Column>
      <IdleSignOut />
      {isLocked && <LockScreen />}
    </>
  );
}
