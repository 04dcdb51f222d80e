export * from "./doctorQueries";
export * from "./postcodeQueries";
export * from "./useDoctorSelection";
export * from "./useModuleQuery";
