export {
  DoctorActionsProvider,
  useDoctorActions,
} from "./DoctorActionsProvider";
