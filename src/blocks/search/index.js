export { AskDoctorsBar } from "./AskDoctorsBar";
export { DoctorActionsProvider } from "./DoctorActionsProvider";
export { DoctorBookingActions } from "./DoctorBookingActions";
export { DoctorDetails } from "./DoctorDetails";
export { DoctorsByName } from "./DoctorsByName";
export { SearchControls } from "./SearchControls";
export { SearchResults } from "./SearchResults";
