export { InvitationForm } from "./InvitationForm";
