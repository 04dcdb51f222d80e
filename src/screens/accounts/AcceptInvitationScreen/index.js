export { AcceptInvitationScreen } from "./AcceptInvitationScreen";
