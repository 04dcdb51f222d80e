import { useCurrentUserQuery, useSession } from "#hooks";
import { LaunchScreen } from "#screens";

import { AudienceNavigator } from "./AudienceNavigator";
import { getAudience } from "./audiences";

/** Loads the signed-in user, and restarts navigation when their audience changes. */
export function RootNavigator() {
  const { userId } = useSession();
  const { data: user, error, refetch } = useCurrentUserQuery();

  if (userId && !user) return <LaunchScreen error={error} onRetry={refetch} />;
  return <AudienceNavigator key={getAudience(user)} user={user} />;
}
