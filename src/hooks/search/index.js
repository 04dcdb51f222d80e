export * from "./doctorQueries";
export * from "./postcodeQueries";
export * from "./useDoctorSelection";
export * from "./useModuleQuery";
export * from "./useSearchCriteria";
