export * from "./ClaimEditor";
export * from "./ClaimInboxScreen";
export * from "./ClaimScreen";
export * from "./DoctorClaimsScreen";
export * from "./OrganisationSettingsScreen";
