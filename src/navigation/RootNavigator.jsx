import {
  AssessmentPrefetcher,
  IdleSignOut,
  LiveLocationReporter,
} from "#blocks";
import { useClaimsPrefetch, useCurrentUserQuery, useSession } from "#hooks";
import { LaunchScreen } from "#screens";

import { AudienceNavigator } from "./AudienceNavigator";
import { getAudience, ROLES } from "./audiences";

function DoctorEffects() {
  useClaimsPrefetch();
  return <LiveLocationReporter />;
}

/** Loads the signed-in user, and restarts navigation when their audience changes. */
export function RootNavigator() {
  const { userId } = useSession();
  const { data: user, error, refetch } = useCurrentUserQuery();
  const audience = getAudience(user);

  return (
    <>
      {userId && !user ? (
        <LaunchScreen error={error} onRetry={refetch} />
      ) : (
        <AudienceNavigator key={audience} user={user} />
      )}
      {audience === "doctor" && <DoctorEffects />}
      {ROLES.includes(audience) && <AssessmentPrefetcher />}
      <IdleSignOut />
    </>
  );
}
