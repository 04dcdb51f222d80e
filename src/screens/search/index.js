export * from "./DoctorDirectoryScreen";
export * from "./DoctorScreen";
export * from "./SearchScreen";
