export * from "./bookingMutations";
export * from "./bookingQueries";
export * from "./useSeenMarker";
