export * from "./InvitationList";
