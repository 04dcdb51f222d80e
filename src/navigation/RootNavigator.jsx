import { IdleSignOut, LiveLocationReporter } from "#blocks";
import { useCurrentUserQuery, useSession } from "#hooks";
import { LaunchScreen } from "#screens";

import { AudienceNavigator } from "./AudienceNavigator";
import { getAudience } from "./audiences";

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
      {audience === "doctor" && <LiveLocationReporter />}
      <IdleSignOut />
    </>
  );
}
