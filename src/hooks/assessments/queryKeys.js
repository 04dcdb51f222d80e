export const assessmentKeys = {
  all: ["assessments"],
  list: (filters) => ["assessments", "list", filters],
  team: ["assessments", "team"],
  detail: (assessmentId) => ["assessments", "detail", assessmentId],
};

// Nested under "assessments" because a change to either affects both.
export const bookingKeys = {
  lists: ["assessments", "bookings"],
  list: (filters) => ["assessments", "bookings", filters],
  detail: (bookingId) => ["assessments", "booking", bookingId],
};

export const ASSESSMENT_EVENTS = [
  "assessment:changed",
  "booking:changed",
  "booking:expired",
  "booking:requested",
  "booking:responded",
];

// These responses hold service user data, so the website never stores them.
export const PERSISTED_QUERY_META = {
  invalidatedBy: ASSESSMENT_EVENTS,
  persistence: "phone",
};
