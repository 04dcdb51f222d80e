export * from "./useDiaryEntries";
export * from "./useLiveLocation";
export * from "./useLocation";
export * from "./useSlotMutations";
export {
  useAvailableNowSlot,
  useDefaultSlotPostcode,
  useSlotsQuery,
} from "./useSlots";
