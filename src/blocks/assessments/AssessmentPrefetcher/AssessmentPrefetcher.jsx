import { Platform } from "react-native";

import {
  useCurrentUser,
  useOpenAssessmentsPrefetch,
  useUpcomingBookingsQuery,
} from "#hooks";

/** Fetches what the phone must show after an offline start. Renders nothing. */
export function AssessmentPrefetcher() {
  const { role } = useCurrentUser();
  // The website persists none of this data.
  if (Platform.OS === "web" || role === "admin") return null;

  return role === "amhp" ? (
    <OpenAssessmentsObserver />
  ) : (
    <UpcomingBookingsObserver />
  );
}

function OpenAssessmentsObserver() {
  useOpenAssessmentsPrefetch();
  return null;
}

function UpcomingBookingsObserver() {
  useUpcomingBookingsQuery();
  return null;
}
