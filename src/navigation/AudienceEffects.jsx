import { AssessmentPrefetcher, LiveLocationReporter } from "#blocks";
import { useClaimsPrefetch, usePushRegistration } from "#hooks";

import { ROLES } from "./audiences";

function MemberEffects() {
  usePushRegistration();
  return <AssessmentPrefetcher />;
}

function DoctorEffects() {
  useClaimsPrefetch();
  return <LiveLocationReporter />;
}

/** Work that continues for `audience` whichever screen is open. */
export function AudienceEffects({ audience }) {
  return (
    <>
      {ROLES.includes(audience) && <MemberEffects />}
      {audience === "doctor" && <DoctorEffects />}
    </>
  );
}
