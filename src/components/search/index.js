export * from "./DoctorCard";
export * from "./DoctorSummary";
export * from "./MapPins";
export * from "./SelectableDoctorCard";
