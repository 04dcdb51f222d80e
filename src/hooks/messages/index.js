export * from "./useMessages";
export * from "./useReadMarker";
